import type el from '../el/messaging';

export default {} satisfies typeof el;
