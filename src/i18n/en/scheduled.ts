import type el from '../el/scheduled';

export default {} satisfies typeof el;
