/** These test files mock a module of the app or leave state in it, so each loads its own copy. */
export const ISOLATED_FILE_NAMES = ["chats.test.js", "crashes.test.js", "languages.test.js"];
