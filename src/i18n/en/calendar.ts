import type el from '../el/calendar';

export default {} satisfies typeof el;
