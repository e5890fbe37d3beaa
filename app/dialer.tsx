export { DialerScreen as default } from '../src/screens/dialer/DialerScreen';
