import type el from '../el/calls';

export default {} satisfies typeof el;
