import { G } from "react-native-svg";

/** Draws the left half of the chest, and then the same as its right half. */
export default function Mirrored({ children }) {
  return (
    <>
      {children}
      <G transform="matrix(-1 0 0 1 120 0)">{children}</G>
    </>
  );
}
