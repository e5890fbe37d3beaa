import type el from '../el/notes';

export default {} satisfies typeof el;
