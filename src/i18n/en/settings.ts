import type el from '../el/settings';

export default {} satisfies typeof el;
