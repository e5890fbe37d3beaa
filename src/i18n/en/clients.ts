import type el from '../el/clients';

export default {} satisfies typeof el;
