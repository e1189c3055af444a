import { useSelector } from "react-redux";

export default function useIsOnline() {
  return useSelector((state) => state.connection.isOnline);
}
