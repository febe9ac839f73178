import { InviteCodeScreen } from '../couples';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { SignInScreen, SignUpScreen } from './screens/EmailScreens';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { RequestResetCodeScreen } from './screens/RequestResetCodeScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { useSignOutOtherDevices } from './api';
export { BudgetChoice } from './components/BudgetChoice';
export { FormIntro } from './components/FormIntro';
export { InterestPicker } from './components/InterestPicker';
export { ProfileForm } from './components/ProfileForm';
export { ReauthenticationSheet } from './components/ReauthenticationSheet';
export { getDeviceTimezone, TimezoneSync } from './deviceTimezone';

export const accountRoutes = [
  { name: 'EditProfile', component: EditProfileScreen, presentation: 'form' },
  { name: 'ChangePassword', component: ChangePasswordScreen, presentation: 'form' },
];

export const signedOutRoutes = [
  { name: 'Welcome', component: WelcomeScreen, presentation: 'root', path: '' },
  { name: 'SignUp', component: SignUpScreen, presentation: 'detail' },
  { name: 'SignIn', component: SignInScreen, presentation: 'detail' },
  { name: 'InviteCode', component: InviteCodeScreen, presentation: 'form' },
  { name: 'RequestResetCode', component: RequestResetCodeScreen, presentation: 'detail' },
  { name: 'NewPassword', component: NewPasswordScreen, presentation: 'detail' },
];
