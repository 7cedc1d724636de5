import type { ImageSourcePropType } from 'react-native';
import type { ThemeId } from '@/schemas/settings';
import lightWalnutBackground from '../../assets/themes/light-walnut/background.jpg';
import lightWalnutOrnament from '../../assets/themes/light-walnut/ornament.png';
import lightWalnutShelf from '../../assets/themes/light-walnut/shelf.jpg';
import lightWalnutThumbnail from '../../assets/themes/light-walnut/thumbnail.jpg';
import galleryWhiteBackground from '../../assets/themes/gallery-white/background.jpg';
import galleryWhiteOrnament from '../../assets/themes/gallery-white/ornament.png';
import galleryWhiteShelf from '../../assets/themes/gallery-white/shelf.jpg';
import galleryWhiteThumbnail from '../../assets/themes/gallery-white/thumbnail.jpg';
import cottageGreenBackground from '../../assets/themes/cottage-green/background.jpg';
import cottageGreenOrnament from '../../assets/themes/cottage-green/ornament.png';
import cottageGreenShelf from '../../assets/themes/cottage-green/shelf.jpg';
import cottageGreenThumbnail from '../../assets/themes/cottage-green/thumbnail.jpg';
import darkWalnutBackground from '../../assets/themes/dark-walnut/background.jpg';
import darkWalnutOrnament from '../../assets/themes/dark-walnut/ornament.png';
import darkWalnutShelf from '../../assets/themes/dark-walnut/shelf.jpg';
import darkWalnutThumbnail from '../../assets/themes/dark-walnut/thumbnail.jpg';
import darkAcademiaBackground from '../../assets/themes/dark-academia/background.jpg';
import darkAcademiaOrnament from '../../assets/themes/dark-academia/ornament.png';
import darkAcademiaShelf from '../../assets/themes/dark-academia/shelf.jpg';
import darkAcademiaThumbnail from '../../assets/themes/dark-academia/thumbnail.jpg';
import y2kPinkBackground from '../../assets/themes/y2k-pink/background.jpg';
import y2kPinkOrnament from '../../assets/themes/y2k-pink/ornament.png';
import y2kPinkShelf from '../../assets/themes/y2k-pink/shelf.jpg';
import y2kPinkThumbnail from '../../assets/themes/y2k-pink/thumbnail.jpg';
import candyShopBackground from '../../assets/themes/candy-shop/background.jpg';
import candyShopOrnament from '../../assets/themes/candy-shop/ornament.png';
import candyShopShelf from '../../assets/themes/candy-shop/shelf.jpg';
import candyShopThumbnail from '../../assets/themes/candy-shop/thumbnail.jpg';
import midnightBackground from '../../assets/themes/midnight/background.jpg';
import midnightOrnament from '../../assets/themes/midnight/ornament.png';
import midnightShelf from '../../assets/themes/midnight/shelf.jpg';
import midnightThumbnail from '../../assets/themes/midnight/thumbnail.jpg';
import seasideBackground from '../../assets/themes/seaside/background.jpg';
import seasideOrnament from '../../assets/themes/seaside/ornament.png';
import seasideShelf from '../../assets/themes/seaside/shelf.jpg';
import seasideThumbnail from '../../assets/themes/seaside/thumbnail.jpg';
import terracottaBackground from '../../assets/themes/terracotta/background.jpg';
import terracottaOrnament from '../../assets/themes/terracotta/ornament.png';
import terracottaShelf from '../../assets/themes/terracotta/shelf.jpg';
import terracottaThumbnail from '../../assets/themes/terracotta/thumbnail.jpg';

export interface ThemeImages {
  /** Full-screen wall. It decodes to about 12 MB. */
  background: ImageSourcePropType;
  /** A 420-pixel square of the wall, for small previews. */
  thumbnail: ImageSourcePropType;
  shelfTexture: ImageSourcePropType;
  /** Drawn at 96 × 120 points. */
  ornament: ImageSourcePropType;
}

export const THEME_IMAGES: Record<ThemeId, ThemeImages> = {
  'light-walnut': {
    background: lightWalnutBackground,
    ornament: lightWalnutOrnament,
    shelfTexture: lightWalnutShelf,
    thumbnail: lightWalnutThumbnail,
  },
  'gallery-white': {
    background: galleryWhiteBackground,
    ornament: galleryWhiteOrnament,
    shelfTexture: galleryWhiteShelf,
    thumbnail: galleryWhiteThumbnail,
  },
  'cottage-green': {
    background: cottageGreenBackground,
    ornament: cottageGreenOrnament,
    shelfTexture: cottageGreenShelf,
    thumbnail: cottageGreenThumbnail,
  },
  'dark-walnut': {
    background: darkWalnutBackground,
    ornament: darkWalnutOrnament,
    shelfTexture: darkWalnutShelf,
    thumbnail: darkWalnutThumbnail,
  },
  'dark-academia': {
    background: darkAcademiaBackground,
    ornament: darkAcademiaOrnament,
    shelfTexture: darkAcademiaShelf,
    thumbnail: darkAcademiaThumbnail,
  },
  'y2k-pink': {
    background: y2kPinkBackground,
    ornament: y2kPinkOrnament,
    shelfTexture: y2kPinkShelf,
    thumbnail: y2kPinkThumbnail,
  },
  'candy-shop': {
    background: candyShopBackground,
    ornament: candyShopOrnament,
    shelfTexture: candyShopShelf,
    thumbnail: candyShopThumbnail,
  },
  midnight: {
    background: midnightBackground,
    ornament: midnightOrnament,
    shelfTexture: midnightShelf,
    thumbnail: midnightThumbnail,
  },
  seaside: {
    background: seasideBackground,
    ornament: seasideOrnament,
    shelfTexture: seasideShelf,
    thumbnail: seasideThumbnail,
  },
  terracotta: {
    background: terracottaBackground,
    ornament: terracottaOrnament,
    shelfTexture: terracottaShelf,
    thumbnail: terracottaThumbnail,
  },
};
