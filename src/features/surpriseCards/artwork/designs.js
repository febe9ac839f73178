import { illustrationColors as fills } from '../../../theme';
import { GardenArtwork, HeartsArtwork, PartyArtwork } from './celebrations';
import { SailingArtwork, StarlightArtwork, SunsetArtwork } from './landscapes';

/** The picture and envelope colors for each value of a card's `design`. */
export const CARD_DESIGNS = {
  sunset: { Artwork: SunsetArtwork, envelopeFill: fills.apricot, sealFill: fills.violet },
  starlight: { Artwork: StarlightArtwork, envelopeFill: fills.violet, sealFill: fills.coral },
  garden: { Artwork: GardenArtwork, envelopeFill: fills.mint, sealFill: fills.coral },
  hearts: { Artwork: HeartsArtwork, envelopeFill: fills.pink, sealFill: fills.violet },
  sailing: { Artwork: SailingArtwork, envelopeFill: fills.sky, sealFill: fills.indigo },
  party: { Artwork: PartyArtwork, envelopeFill: fills.yellow, sealFill: fills.violet },
};
