import type el from '../el/sync';

export default {} satisfies typeof el;
