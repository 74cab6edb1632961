import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../../assets/icons/glyphs.generated.json';
import iconFont from '../../assets/icons/IoniconsSubset.ttf';

export const Ionicons = createIconSet(glyphs, 'IoniconsSubset', iconFont);
