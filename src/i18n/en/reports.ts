import type el from '../el/reports';

export default {} satisfies typeof el;
