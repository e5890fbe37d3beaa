import type el from '../el/requests';

export default {} satisfies typeof el;
