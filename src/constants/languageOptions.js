import { LANGUAGES } from "../../common/languages";

export const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));
