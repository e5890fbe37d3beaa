import type el from '../el/templates';

export default {} satisfies typeof el;
