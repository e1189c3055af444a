/** The style sheet of the editor's controls. The app's classes do not exist inside a web view. */
export default function createEditorCss(colors) {
  return `
    body { margin: 0; }
    .editor {
      position: relative; width: 100%; height: fit-content; color: ${colors.content};
      font: 15px/22px Manrope-Medium, system-ui, sans-serif;
    }
    .editor .rich-text { min-height: 240px; padding: 12px 16px; border-radius: 0 0 15px 15px; outline: none; }
    .editor .rich-text:focus { outline: 2px solid ${colors.brand}; outline-offset: -2px; }
    .editor .is-editor-empty:first-child::before {
      content: attr(data-placeholder); display: block; height: 0; color: ${colors.muted}; pointer-events: none;
    }
    .editor .ProseMirror-selectednode img { outline: 3px solid ${colors.accent}; }
    .editor .selectedCell { background: ${colors.tint}; }
    .editor-toolbar {
      position: sticky; top: 0; z-index: 1; padding: 2px 4px; background: ${colors.field};
      border-bottom: 1px solid ${colors.border}; border-radius: 15px 15px 0 0;
    }
    .editor-tools { display: flex; flex-wrap: wrap; }
    .editor-table-tools { flex-wrap: nowrap; overflow-x: auto; font-size: 13px; }
    .editor button {
      display: flex; flex: none; align-items: center; justify-content: center; min-width: 44px; height: 44px;
      padding: 0 12px; border: 0; border-radius: 12px; background: none; color: inherit; font: inherit;
      cursor: pointer;
    }
    @media (hover: hover) { .editor button:hover { background: ${colors.border}; } }
    .editor :is(button[aria-pressed="true"], button[type="submit"]) { background: ${colors.tint}; color: ${colors.brand}; }
    .editor-link { display: flex; gap: 8px; padding: 4px; }
    .editor-link input {
      flex: 1; min-width: 0; padding: 0 16px; border: 1px solid ${colors.border}; border-radius: 22px;
      background: ${colors.surface}; color: inherit; font: inherit; font-size: 16px;
    }
    .editor-people {
      position: absolute; z-index: 2; min-width: 200px; max-width: 260px; max-height: 200px;
      overflow: hidden auto; border-radius: 12px;
      border: 1px solid ${colors.border}; background: ${colors.surface}; box-shadow: 0 4px 16px ${colors.scrim}33;
    }
    .editor-people > div { display: grid; align-content: center; min-height: 44px; padding: 0 12px; cursor: pointer; }
    .editor-people > [aria-selected="true"] { background: ${colors.tint}; }
    .editor-people small {
      overflow: hidden; color: ${colors.muted}; font-size: 12px; line-height: 16px;
      text-overflow: ellipsis; white-space: nowrap;
    }`;
}
