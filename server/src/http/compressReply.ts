import { constants } from 'node:zlib';

import compression from 'compression';

/** For the routes that return many rows. Random ids dominate, which higher levels barely shrink. */
export const compressReply = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
