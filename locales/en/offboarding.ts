export default {
  remove: {
    action: 'Remove from the team',
    question: 'Remove {{name}}?',
    message:
      'Their access ends at once, and the jobs they haven’t started will need a cleaner. Owners are told which entry codes they have seen.',
    done: '{{name}} is no longer in the team',
  },
  withdraw: {
    action: 'Withdraw the invitation',
    question: 'Withdraw the invitation to {{name}}?',
    message: 'Any jobs that were waiting for them will need a cleaner.',
    done: 'The invitation to {{name}} is withdrawn',
  },
  leave: {
    action: 'Leave',
    question: 'Leave {{name}}?',
    message:
      'Your jobs there that you haven’t started go back to the organiser. To return you will need a new invitation.',
    done: 'You have left {{name}}',
  },
  close: {
    action: 'Close the organisation',
    hint: 'To leave it running, make another member an owner first.',
    question: 'Close {{name}} for good?',
    message:
      'All its properties, cleanings, reports and photos are deleted, and the team is told. This can’t be undone.',
    done: '{{name}} is closed',
  },
  handover: {
    question: 'What happens to the organisation “{{name}}”?',
    why: 'You are this organisation’s only owner.',
    to: 'Hand it to {{name}}',
  },
  account: {
    profile: {
      title: 'Your profile is deleted',
      detail: 'Your name, number, e-mail address and photo are erased, and you leave every team.',
    },
    jobs: {
      title: 'Your upcoming jobs are handed back',
      detail: 'Their organisers are told that they need a cleaner.',
    },
    reports: {
      title: 'Reports stay with their organisation',
      detail: 'They show you as a former member.',
    },
    action: 'Delete my account',
    question: 'Delete your account?',
    final: 'This can’t be undone. Work that this phone hasn’t sent yet is lost.',
    closesToo:
      'This also deletes the properties that belong to {{names}}, with every report and photo. It can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
  },
  refusals: {
    notYoursToRemove: 'Only an owner can remove this person. To leave yourself, go to Settings.',
    lastOwner: 'You are the only owner. Make another member an owner first, or close the organisation.',
    otherOwners: 'This organisation has other owners, so you can leave it but not close it.',
    undecided: 'First choose who takes over {{name}}, or close it.',
  },
};
