import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../src/shared/components/Chip';
import { Gradient } from '../../src/shared/components/Gradient';
import { SunsetScene } from '../../src/shared/illustrations/SunsetScene';
import { Wordmark } from '../../src/shared/illustrations/Wordmark';
import { gradients } from '../../src/shared/theme/tokens';

/** Lies beside every screen of a signed-out user. */
export function WelcomeArtwork(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <header className="relative m-4 mr-0 overflow-hidden rounded-sheet bg-raised [grid-area:main]">
      {/* The offsets keep the scene's horizon at the same height for any aspect ratio. */}
      <div className="absolute top-[62%] aspect-[3/4] min-h-full w-full -translate-y-[62%]">
        <SunsetScene />
      </div>
      <div className="absolute inset-x-0 top-0 h-48 p-8">
        <Gradient colors={gradients.background} opacities={[0.7, 0]} />
        <Wordmark />
      </div>
      <div aria-hidden className="absolute left-[24%] top-[32%]">
        <Chip
          variant="overlay"
          icon="wb-twilight"
          iconTone="accent"
          label={t('welcome.firstExample')}
        />
      </div>
      <div aria-hidden className="absolute right-[12%] top-[70%]">
        <Chip
          variant="overlay"
          icon="sailing"
          iconTone="accent"
          label={t('welcome.secondExample')}
        />
      </div>
    </header>
  );
}
