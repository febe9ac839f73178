import { createElement } from './showSystemDialog';

const TRAY_STYLE =
  'position:fixed;z-index:9999;top:calc(env(safe-area-inset-top) + 8px);left:8px;right:8px;' +
  'display:grid;gap:8px;font:15px/20px Inter_400Regular,system-ui';
const BANNER_STYLE =
  'overflow:hidden;border-radius:22px;background:light-dark(#fff,#2c2c2e);color:CanvasText;' +
  'box-shadow:0 8px 32px #0004';
const BUTTON_STYLE = 'border:0;background:none;color:inherit;font:inherit;cursor:pointer;';
const CONTENT_STYLE = `${BUTTON_STYLE}display:grid;width:100%;padding:14px 18px;text-align:left`;
const ACTION_STYLE = `${BUTTON_STYLE}flex:1;min-height:44px`;

const tray = createElement('div', { style: TRAY_STYLE });
document.body.append(tray);

function createBanner({ title, body, onPress, actions }) {
  const buttons = actions.map((action) =>
    createElement('button', { style: ACTION_STYLE, onclick: action.onPress }, [action.label]),
  );
  return createElement('article', { ariaLabel: 'Notification', style: BANNER_STYLE }, [
    createElement('button', { style: CONTENT_STYLE, onclick: onPress }, [
      createElement('strong', {}, [title]),
      createElement('span', {}, [body]),
    ]),
    createElement('div', { style: 'display:flex;border-top:1px solid #8884' }, buttons),
  ]);
}

/** Draws `banners` of `{ title, body, onPress, actions }` above the app, as a phone would. */
export function renderNotificationTray(banners) {
  tray.replaceChildren(...banners.map(createBanner));
}
