import fc from "fast-check";

// A scenario refers to users and groups by index. Users 0 and 1 write the content.
export const USER_ROLES = ["editor", "editor", "employee", "employee", "admin"];
export const GROUP_COUNT = 3;
const EVERYONE_INDEX = GROUP_COUNT;

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);
const authorIndex = fc.nat(1);
const groupIndexes = fc.subarray(listIndexes(GROUP_COUNT));
const audience = fc.subarray(listIndexes(GROUP_COUNT + 1), { maxLength: 2 });
const createList = (fields) => fc.array(fc.record(fields), { minLength: 1, maxLength: 2 });

// A field named `later…` is applied after all content exists.
const audienceFields = { author: authorIndex, audience, laterAudience: audience };
const otherUserIndexes = fc.subarray([2, 3, 4], { minLength: 1 });

export const scenarioArbitrary = fc.record({
  users: fc.tuple(
    ...USER_ROLES.map(() => fc.record({ groups: groupIndexes, laterGroups: groupIndexes })),
  ),
  laterDeletedGroups: fc.subarray(listIndexes(GROUP_COUNT), { maxLength: 1 }),
  posts: createList({
    ...audienceFields,
    laterEditors: fc.subarray([0, 1, 4]),
    laterState: fc.constantFrom("published", "published", "archived", "draft"),
  }),
  documents: createList({ ...audienceFields, parentAudience: audience }),
  events: createList(audienceFields),
  surveys: createList({ ...audienceFields, isDraft: fc.boolean() }),
  forms: createList({ ...audienceFields, sender: fc.integer({ min: 2, max: 4 }) }),
  chats: createList({
    author: authorIndex,
    members: otherUserIndexes,
    laterMembers: otherUserIndexes,
  }),
  cards: createList({
    author: authorIndex,
    recipient: fc.integer({ min: 2, max: 4 }),
    isPublic: fc.boolean(),
  }),
});

/** Who sees what: for each entity type, whether the user `viewer` sees an item of `scenario`. */
export function createVisibilityRules(scenario, { viewer, isChanged }) {
  const { groups, laterGroups } = scenario.users[viewer];
  const remainingGroups = laterGroups.filter(
    (group) => !scenario.laterDeletedGroups.includes(group),
  );
  const viewerGroups = [...(isChanged ? remainingGroups : groups), EVERYONE_INDEX];
  const sharesGroup = (indexes) => indexes.some((group) => viewerGroups.includes(group));
  const isAuthor = (item) => item.author === viewer;
  const isInAudience = (item) => sharesGroup(isChanged ? item.laterAudience : item.audience);
  const isChannelEditor = (post) =>
    isChanged ? post.laterEditors.includes(viewer) : isAuthor(post);
  const isPublished = (post) => !isChanged || post.laterState === "published";

  const canSeePost = (post) =>
    isAuthor(post) || isChannelEditor(post) || (isPublished(post) && isInAudience(post));
  const canSeeDocument = (item) =>
    isAuthor(item) || (sharesGroup(item.parentAudience) && isInAudience(item));
  const canSeeChat = (chat) =>
    isAuthor(chat) || (isChanged ? chat.laterMembers : chat.members).includes(viewer);

  return {
    channel: (post) => isChannelEditor(post) || isInAudience(post),
    post: canSeePost,
    feedPost: (post) => isPublished(post) && (isChannelEditor(post) || isInAudience(post)),
    searchedPost: (post) => isPublished(post) && canSeePost(post),
    folder: canSeeDocument,
    document: canSeeDocument,
    event: (event) => isAuthor(event) || isInAudience(event),
    survey: (survey) => isAuthor(survey) || (!survey.isDraft && isInAudience(survey)),
    form: (form) => isAuthor(form) || isInAudience(form),
    formEntry: (form) => isAuthor(form) || form.sender === viewer,
    chat: canSeeChat,
    card: (card) => card.isPublic || isAuthor(card) || card.recipient === viewer,
  };
}
