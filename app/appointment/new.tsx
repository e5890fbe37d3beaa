export { NewAppointmentScreen as default } from '../../src/screens/appointments/AppointmentEditorScreens';
