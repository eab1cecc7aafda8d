/** A linear gradient that fills its parent and ignores touches. */
export interface GradientViewProps {
  colors: readonly string[];
  direction: 'horizontal' | 'vertical';
}
