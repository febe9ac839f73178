import { useState } from 'react';
import { EnterTransition, Sheet } from '../../../components';
import { MomentCard } from './MomentCard';
import { PhotoViewer } from './PhotoViewer';

function MomentDetails({ moment }) {
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  return (
    <EnterTransition>
      <MomentCard moment={moment} onPressPhoto={() => setIsPhotoOpen(true)} />
      {isPhotoOpen && <PhotoViewer moment={moment} onClose={() => setIsPhotoOpen(false)} />}
    </EnterTransition>
  );
}

/** Shows the whole `moment` above the actions in `children`. It is closed without a moment. */
export function MomentSheet({ moment, children, ...sheetProps }) {
  // The last moment stays rendered during the closing animation.
  const [shownMoment, setShownMoment] = useState(moment);
  if (moment && moment !== shownMoment) setShownMoment(moment);
  return (
    <Sheet isOpen={Boolean(moment)} {...sheetProps}>
      {shownMoment && <MomentDetails key={shownMoment.id} moment={shownMoment} />}
      {children}
    </Sheet>
  );
}
