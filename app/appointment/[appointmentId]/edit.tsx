export { EditAppointmentScreen as default } from '../../../src/screens/appointments/AppointmentEditorScreens';
