import type el from '../el/inbox';

export default {} satisfies typeof el;
