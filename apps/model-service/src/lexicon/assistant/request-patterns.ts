import { type KeywordList, splitKeywords } from '../keyword-list';

/** Returns the source of a regular expression that matches any entry of `list`. */
export function buildAlternation(list: KeywordList): string {
  return `(?:${splitKeywords(list).join('|')})`;
}

const RECALL_VERB = buildAlternation(`know, tell, telling, see, check, checking, find out, work out, figure out,
  look up, looking up, look at, take a look at, have a look at, wonder, wondering, curious, remember, understand,
  recall, forgot, forget, remind, idea, question, ask`);
const REPORT_VERB = buildAlternation(`show, showing, list, give, find, view, look, hear, read, review, display,
  pull, bring up, access, get access, calculate, add up, total, sum, count, compare, break, let, go over,
  go through, provide, (?:get|have)(?= my| our| the)`);
const COURTESY_WORD = buildAlternation(`i, im, id, we, you, me, am, was, do, dont, can, cant, could, would, will,
  may, please, kindly, just, possibly, really, mind, like, love, want, wanted, wanna, need, hoping, trying, happen,
  to, be, able, help, let, lets, any, quick, if, wonder, wondering, is it possible`);

/** The words that introduce an indirect question: "I was hoping you could tell me" before "what I spent". */
export const PREAMBLE_PATTERN = new RegExp(
  String.raw`^(?:${COURTESY_WORD} |, )*${RECALL_VERB}(?: me| us| about| please| ,)* (?=(?:how|what|when|where|which|who|why|my|our)\b)`,
);

/** A request for information, in which a modal verb or "you" is only courtesy: "could you", "I would like to see". */
export const POLITE_REQUEST_PATTERN = new RegExp(
  String.raw`\b(?:(?:${COURTESY_WORD} ){1,8}(?:${RECALL_VERB}|${REPORT_VERB})(?: me| us)?(?: if)?|(?:can|could|thank) you|would you (?:please|mind)|would (?:like|love)(?! to))\b`,
  'g',
);
