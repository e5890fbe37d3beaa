import type el from '../el/tasks';

export default {} satisfies typeof el;
