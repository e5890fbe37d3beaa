import type el from '../el/thread';

export default {} satisfies typeof el;
