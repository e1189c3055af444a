import { useState } from "react";
import { getFileSources } from "../../libs/media/fileSources";
import useFilePreparation from "./useFilePreparation";

/** The state of picking files: the menu of `sources`, a picker's `error`, and the `preparation`. */
export default function useFilePicker({ accept, isMultiple, onFiles }) {
  const preparation = useFilePreparation({ accept, onFiles });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState(null);
  const sources = getFileSources(accept);
  const hasMenu = Object.keys(sources).length > 1;

  async function pickFrom(source) {
    setIsPicking(true);
    try {
      preparation.addFiles(await source({ accept, isMultiple }));
    } catch (pickerError) {
      setError(pickerError);
    } finally {
      setIsPicking(false);
    }
  }

  function openPicker() {
    if (hasMenu) setIsChoosingSource(true);
    else pickFrom(sources.pickDocuments);
  }

  function closeMenu() {
    setIsChoosingSource(false);
    setError(null);
  }

  // The menu stays open under a picker, because iOS dismisses a picker with the Modal below it.
  const isMenuOpen = isChoosingSource || (hasMenu && isPicking) || error !== null;
  return { sources, preparation, error, isMenuOpen, openPicker, pickFrom, closeMenu };
}
