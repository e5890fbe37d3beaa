export { AppointmentScreen as default } from '../../../src/screens/appointments/AppointmentScreen';
