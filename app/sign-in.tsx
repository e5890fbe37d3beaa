export { SignInScreen as default } from '../src/screens/signIn/SignInScreen';
