import type el from '../el/quotes';

export default {} satisfies typeof el;
