export { PermissionsScreen as default } from '../src/screens/onboarding/PermissionsScreen';
