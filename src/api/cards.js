import { cardSchema } from "../../common/cards";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const cardPageSchema = createPageSchema(cardSchema);

export const fetchCards = (params) => sendRequest({ url: "/cards", params }, cardPageSchema);
export const fetchCard = (id) => sendRequest({ url: `/cards/${id}` }, cardSchema);
