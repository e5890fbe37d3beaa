import type el from '../el/auth';

export default {} satisfies typeof el;
