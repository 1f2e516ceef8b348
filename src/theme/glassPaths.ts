import type { GlassShape } from '../domain/catalog/glassShape';

type GlassPaths = {
  bowlPath: string;
  outlinePath: string;
  highlightPath: string;
  rimY: number;
};

export const GLASS_WIDTH = 64;
export const GLASS_HEIGHT = 96;
export const FOAM_HEIGHT = 12;

export const GLASS_PATHS: Record<GlassShape, GlassPaths> = {
  pint: {
    bowlPath: 'M12 10H52L47 86Q46.7 90 43 90H21Q17.3 90 17 86Z',
    outlinePath: '',
    rimY: 10,
    highlightPath: 'M22 30v16',
  },
  pilsner: {
    bowlPath: 'M19 4H45L38.5 76Q38 82 32 82Q26 82 25.5 76Z',
    outlinePath: 'M32 82V89M21 90H43',
    rimY: 4,
    highlightPath: 'M26 24v16',
  },
  weizen: {
    bowlPath:
      'M20 4H44C48 18 48 32 43 50C40 62 39 72 41 86Q41.5 90 38 90H26Q22.5 90 23 86C25 72 24 62 21 50C16 32 16 18 20 4Z',
    outlinePath: '',
    rimY: 4,
    highlightPath: 'M25 24v16',
  },
  tulip: {
    bowlPath:
      'M17 12H47C44 20 44 26 48 36C54 52 46 66 32 66C18 66 10 52 16 36C20 26 20 20 17 12Z',
    outlinePath: 'M32 66V89M19 90H45',
    rimY: 12,
    highlightPath: 'M22 34v16',
  },
  snifter: {
    bowlPath:
      'M20 26H44C50 36 54 46 54 54C54 66 44 74 32 74C20 74 10 66 10 54C10 46 14 36 20 26Z',
    outlinePath: 'M32 74V89M19 90H45',
    rimY: 26,
    highlightPath: 'M19 46v12',
  },
  goblet: {
    bowlPath: 'M11 18H53C55 44 47 60 32 60C17 60 9 44 11 18Z',
    outlinePath: 'M32 60V89M18 90H46',
    rimY: 18,
    highlightPath: 'M19 35v10',
  },
  mug: {
    bowlPath: 'M9 22H44V84Q44 90 38 90H15Q9 90 9 84Z',
    outlinePath: 'M44 36H51Q58 36 58 44V62Q58 70 51 70H44',
    rimY: 22,
    highlightPath: 'M18 42v16',
  },
};
