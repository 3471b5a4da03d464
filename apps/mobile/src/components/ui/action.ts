/** The single button of a banner, snackbar or state view. */
export interface Action {
  label: string;
  onPress: () => void;
}
