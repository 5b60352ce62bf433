import type { EventType } from '@geofence/contract';
import type { Fix, Region } from '../device/types';
import { beyondEdgeM } from './geometry';

/** How far past the edge a person must be to have left: more than fixes wander at a desk. */
export const EXIT_MARGIN_M = 50;
/** iOS gives every Wi-Fi fix this accuracy, so indoors nothing better may ever come. */
const GOOD_FIX_M = 65;

/**
 * What a fix says about one crossing of one fence, from most to least in favour.
 * `likely` and `unclear` fixes are too coarse to tell; their centres are over and short of the line.
 */
export type Reading = 'shown' | 'likely' | 'unclear' | 'notYet' | 'refuted';

export function readFix(fix: Fix, fence: Region, crossing: EventType): Reading {
  const beyond = beyondEdgeM(fix, fence);
  // An entry's line is the edge and an exit's is the margin's outer rim.
  const overLine = crossing === 'enter' ? -beyond : beyond - EXIT_MARGIN_M;
  const { accuracyM } = fix;

  if (overLine >= 0) {
    // The error may reach into the margin, but not through it to the other side.
    const isClear = accuracyM - overLine <= EXIT_MARGIN_M;
    const isGoodEntry = crossing === 'enter' && accuracyM <= GOOD_FIX_M;
    return isClear || isGoodEntry ? 'shown' : 'likely';
  }
  if (-overLine >= EXIT_MARGIN_M + accuracyM) {
    return 'refuted';
  }
  return accuracyM <= Math.max(GOOD_FIX_M, -overLine) ? 'notYet' : 'unclear';
}
