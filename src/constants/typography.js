import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  JetBrainsMono_500Medium,
};

export const TEXT_STYLES = {
  display: { fontFamily: 'Figtree_700Bold', fontSize: 36, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: 'Figtree_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: 'Figtree_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  smallBody: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18 },
  captionLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 18 },
  code: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 17, lineHeight: 24 },
};

/** Limits for the system's text size: for body text, for large type and for fixed-size controls. */
export const MAX_FONT_SCALE = { default: 2, large: 1.6, compact: 1.3 };
