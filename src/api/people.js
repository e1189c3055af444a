import { currentUserSchema, groupSchema, personSchema } from "../../common/people";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const peoplePageSchema = createPageSchema(personSchema);
const groupPageSchema = createPageSchema(groupSchema);

export const fetchCurrentUser = () => sendRequest({ url: "/me" }, currentUserSchema);
export const fetchPeople = (params) => sendRequest({ url: "/people", params }, peoplePageSchema);
export const fetchPerson = (id) => sendRequest({ url: `/people/${id}` }, personSchema);
export const fetchGroups = (params) => sendRequest({ url: "/groups", params }, groupPageSchema);
export const fetchGroup = (id) => sendRequest({ url: `/groups/${id}` }, groupSchema);
