import type el from '../el/subscription';

export default {} satisfies typeof el;
