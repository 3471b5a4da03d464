export const polls = {
  poll: "Poll",
  selectOne: "Select one",
  selectAny: "Select one or more",
  selectUpTo: "Select up to {{count}}",
  finalResults: "Final results",
  resultsHidden: "Results appear when the poll ends",
  votesUndecrypted: "Some votes can't be decrypted and aren't counted",
  noVotesYet: "No votes yet",
  voteCount_one: "1 vote",
  voteCount_other: "{{count}} votes",
  optionWithVotes: "{{option}}, {{votes}}",
  votePending: "Your vote is queued",
  failed: { vote: "Vote not sent", end: "Couldn't end the poll" },
  loadFailed: "Couldn't load the votes",
  end: {
    action: "End poll",
    confirm: "End now",
    title: "End this poll?",
    message: "The results become final, and later votes won't count.",
    bridgedMessage:
      "The results become final here. The poll stays open on {{network}}, but later votes won't count in Sheaf."
  },
  editor: {
    title: "New poll",
    question: "Question",
    questionPlaceholder: "Ask a question",
    option: "Option {{number}}",
    addOption: "Add option",
    removeOption: "Remove option {{number}}",
    optionLimit: "A poll here can have up to {{count}} options.",
    allowMultiple: "Allow several answers",
    hideResults: "Hide results",
    hideResultsHint: "Until you end the poll",
    send: "Send on {{network}}",
    errors: {
      questionMissing: "Enter a question",
      optionMissing: "Enter at least two options",
      tooManyOptions: "This poll has too many options",
      optionRepeated: "This option is already in the poll"
    },
    discard: {
      title: "Discard this poll?",
      message: "It hasn't been sent, and what you typed will be lost."
    }
  }
} as const;
