export default {
  formerMember: 'Former member',
  refusals: {
    notInTeam: 'That person is no longer in the team. Choose somebody else.',
    alreadyMember: 'That is the number of {{name}}, who is already in the team.',
    alreadyInvited:
      'That number has already been invited. You can send the invitation again from the team list.',
    tooManyInvitations: 'You can send {{limit}} invitations a day. Try again tomorrow.',
  },
};
