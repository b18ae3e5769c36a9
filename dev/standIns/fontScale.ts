import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../src/theme/typography';

/** Imitates the system text size, which react-native-web lacks, by overriding inline font sizes. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const rules = Object.entries(TEXT_STYLES).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, getMaxFontScale(variant as TextVariant));
    return `:not(text)[style*="Onest"][style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
}
