import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/fonts/iconGlyphs.json';

/** A subset of Material Community. After using a new icon's name, run `npm run icon-font`. */
export const IconSet = createIconSet(glyphMap, 'icons', require('../../assets/fonts/icons.ttf'));
