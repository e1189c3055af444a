/** React Native delivers no hardware key events outside text inputs. */
export default function useSearchKeys() {}
