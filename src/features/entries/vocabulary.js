import { EntriesCreateResponse } from '../../api/generated/schemas';

export const AREAS = EntriesCreateResponse.shape.area.options;

/** In display order. A tag's name is also its color tone. */
export const TAGS = ['rhythm', 'care', 'presence'];
