openapi: 3.0.3
info:
  title: Lullwing API
  version: '1'
  description: Conventions, limits and the socket protocol are in docs/api.md.
paths:
  /api/v1/auth/codes:
    post:
      operationId: requestSignInCode
      description: E-mail a sign-in code. The reply does not reveal whether the account
        exists.
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/confirmation-codes:
    post:
      operationId: requestConfirmationCode
      description: E-mail the caller the code that deleting data and removing a member
        require.
      tags:
      - privacy
      security:
      - bearer: []
      responses:
        '202':
          description: No response body
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/token:
    delete:
      operationId: signOut
      description: Revoke the calling parent token and close its sockets.
      tags:
      - accounts
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/auth/tokens:
    post:
      operationId: signIn
      description: Exchange a sign-in code for a parent token.
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}:
    patch:
      operationId: updateChild
      description: Change a child's nickname or age.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChildUpdate'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/activity:
    get:
      operationId: getActivity
      description: Return a child's history, oldest first, to a parent or to the child's
        tablet.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        description: Inclusive.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        description: Exclusive; at most 8 days after `from`.
        required: true
      tags:
      - activity
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/commands:
    get:
      operationId: listCommands
      description: Return the child's latest 20 commands, newest first.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - commands
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Command'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: createCommand
      description: Queue a command. Idempotent by `id`. All types but ping need an
        active membership.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - commands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCommand'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Command'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/dashboard:
    get:
      operationId: getDashboard
      description: Return a child's state, commands and activity for today in the
        schedule's zone.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboard
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/delete:
    post:
      operationId: deleteChild
      description: Delete a child with its schedule, tablet and history. Owner only.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Confirmation'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/pin:
    put:
      operationId: setPin
      description: Store the PIN's hash, as a parent or as the child's tablet.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Pin'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/pin-reset:
    post:
      operationId: resetPin
      description: Replace a forgotten PIN within 10 minutes of signing in, and e-mail
        every parent.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Pin'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/schedule:
    get:
      operationId: getSchedule
      description: Return the schedule to a parent or to the child's tablet.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: updateSchedule
      description: Replace the schedule, as a parent or as the child's tablet.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Schedule'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/children/{childId}/tablet:
    post:
      operationId: registerTablet
      description: Make the calling device the child's tablet, in single mode.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tablets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TabletRegistration'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabletCredentials'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeTablet
      description: Unpair the child's tablet. The schedule and the history stay.
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tablets
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/exports/{exportId}/link:
    post:
      operationId: createExportLink
      description: Return a download URL that is valid for 5 minutes while the caller
        is a member.
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households:
    post:
      operationId: createHousehold
      description: Create a household that the calling parent owns. Idempotent by
        `id`.
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHousehold'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}:
    patch:
      operationId: updateHousehold
      description: Rename a household.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHouseholdUpdate'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/children:
    post:
      operationId: createChild
      description: Add a child with the default schedule. Idempotent by `id`.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChild'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/delete:
    post:
      operationId: deleteHousehold
      description: Delete a household with all of its data. Owner only.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Confirmation'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/exports:
    get:
      operationId: listExports
      description: List a household's unexpired exports, newest first.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Export'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: createExport
      description: Start an export of the household's data, or return the one that
        is being built.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      security:
      - bearer: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/family:
    get:
      operationId: getFamily
      description: List a household's members and, for its owner, its invites.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Family'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/invites:
    post:
      operationId: createInvite
      description: E-mail an invite. Owner only; needs an active membership.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInvite'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/leave:
    post:
      operationId: leaveHousehold
      description: Leave a household. Co-parents only.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/overview:
    get:
      operationId: getOverview
      description: Return every child of a household with its session.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboard
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ChildOverview'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/households/{householdId}/purchases:
    post:
      operationId: registerPurchase
      description: Verify a purchase with its store and return the membership. Owner
        only; idempotent.
      parameters:
      - in: path
        name: householdId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPurchase'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '501':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/invites/{inviteId}:
    delete:
      operationId: revokeInvite
      description: Revoke an invite that was not accepted. Owner only.
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/invites/{inviteId}/resend:
    post:
      operationId: resendInvite
      description: E-mail an invite again with a new token and expiry. Owner only.
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/invites/accept:
    post:
      operationId: acceptInvite
      description: Join a household. The caller's address must be the invited one.
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteToken'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/invites/preview:
    post:
      operationId: previewInvite
      description: Describe a pending invite without accepting it.
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteToken'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me:
    get:
      operationId: getAccount
      description: Return the calling parent with their households and children.
      tags:
      - households
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/me/delete:
    post:
      operationId: deleteAccount
      description: Delete the caller's account and the households that they own.
      tags:
      - privacy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Confirmation'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/members/{memberId}/remove:
    post:
      operationId: removeMember
      description: Remove a co-parent and close their sockets. Owner only.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Confirmation'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/pairings:
    post:
      operationId: createPairing
      description: Get a code to show. The exchange revokes the parent token that
        this device holds.
      tags:
      - tablets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInfo'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pairing'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/pairings/claim:
    post:
      operationId: claimPairing
      description: Pair the tablet that shows `code` with a child. Needs an active
        membership.
      tags:
      - tablets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingClaim'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '409':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/pairings/exchange:
    post:
      operationId: exchangePairing
      description: Poll a pairing, and collect the device token once it is claimed.
        Idempotent.
      tags:
      - tablets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingSecret'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingExchange'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '404':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/tablet/acknowledgements:
    post:
      operationId: acknowledgeCommands
      description: Report what the calling tablet did with its commands. Unknown ids
        are ignored.
      tags:
      - commands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementBatch'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/tablet/commands:
    get:
      operationId: listPendingCommands
      description: Return the commands that the calling tablet has yet to apply, oldest
        first.
      tags:
      - commands
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingCommands'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/tablet/config:
    get:
      operationId: getTabletConfig
      description: Return everything that the calling tablet needs to run offline.
      tags:
      - tablets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabletConfig'
          description: ''
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/tablet/mode:
    put:
      operationId: setTabletMode
      description: Switch the calling tablet to single mode. Only pairing leads to
        paired mode.
      tags:
      - tablets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TabletModeUpdate'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabletConfig'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /api/v1/tablet/report:
    post:
      operationId: sendTabletReport
      description: Upload the session, status and outbox. An invalid outbox item is
        rejected alone.
      tags:
      - activity
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TabletReport'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabletReportResult'
          description: ''
        '400':
          $ref: '#/components/responses/Error'
        '401':
          $ref: '#/components/responses/Error'
        '403':
          $ref: '#/components/responses/Error'
        '413':
          $ref: '#/components/responses/Error'
        '415':
          $ref: '#/components/responses/Error'
        '429':
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
components:
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
  schemas:
    Account:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: idn-email
          maxLength: 254
        households:
          type: array
          items:
            $ref: '#/components/schemas/Household'
      required:
      - email
      - households
      - id
    Acknowledgement:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/AcknowledgementStatus'
        failureReason:
          allOf:
          - $ref: '#/components/schemas/CommandFailureReason'
          nullable: true
      required:
      - id
      - status
    AcknowledgementBatch:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        acknowledgements:
          type: array
          items:
            $ref: '#/components/schemas/Acknowledgement'
          maxItems: 200
      required:
      - acknowledgements
    AcknowledgementStatus:
      enum:
      - delivered
      - applied
      - failed
      type: string
    Activity:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        previousEntry:
          allOf:
          - $ref: '#/components/schemas/AttributedEntry'
          nullable: true
        entries:
          type: array
          items:
            $ref: '#/components/schemas/AttributedEntry'
        learningEvents:
          type: array
          items:
            $ref: '#/components/schemas/LearningEvent'
      required:
      - entries
      - learningEvents
      - previousEntry
    ActivityDetails:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        warningKind:
          $ref: '#/components/schemas/WarningKind'
        minutes:
          type: number
          format: double
          maximum: 2147483647
          minimum: -2147483647
        target:
          $ref: '#/components/schemas/ActivityTarget'
        bedtimeAt:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Epoch milliseconds.
        requestStatus:
          $ref: '#/components/schemas/TimeRequestStatus'
        commandId:
          type: string
          format: uuid
    ActivityEntry:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Orders entries that have the same time.
        kind:
          $ref: '#/components/schemas/ActivityKind'
        at:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/SessionState'
        isScreenOn:
          type: boolean
        details:
          $ref: '#/components/schemas/ActivityDetails'
      required:
      - at
      - details
      - id
      - isScreenOn
      - kind
      - sequence
      - state
    ActivityKind:
      enum:
      - warning
      - breakStart
      - breakEnd
      - bedtime
      - resume
      - timeChange
      - screenOff
      - screenOn
      - clockChange
      - serviceGap
      - timeRequest
      - breaksPaused
      - breaksRestored
      type: string
    ActivityTarget:
      enum:
      - play
      - break
      - bedtime
      type: string
    ActivityType:
      enum:
      - jigsaw
      - dots
      - wordsearch
      - quiz
      type: string
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
          description: The code of each invalid field, by dotted path.
      required:
      - code
      - message
    AttributedEntry:
      type: object
      description: An activity entry with the parent whose remote command caused it.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Orders entries that have the same time.
        kind:
          $ref: '#/components/schemas/ActivityKind'
        at:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/SessionState'
        isScreenOn:
          type: boolean
        details:
          $ref: '#/components/schemas/ActivityDetails'
        sender:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - at
      - details
      - id
      - isScreenOn
      - kind
      - sender
      - sequence
      - state
    BedtimeStep:
      enum:
      - bath
      - toilet
      - teeth
      - pyjamas
      - story
      - song
      - cuddle
      - lightsOut
      type: string
    Bedtimes:
      type: object
      description: The wall time of each weekday's bedtime as HH:mm, or null for none.
      properties:
        monday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        tuesday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        wednesday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        thursday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        friday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        saturday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        sunday:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - friday
      - monday
      - saturday
      - sunday
      - thursday
      - tuesday
      - wednesday
    Child:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
        nickname:
          type: string
        age:
          type: integer
        hasPin:
          type: boolean
        tablet:
          allOf:
          - $ref: '#/components/schemas/Tablet'
          nullable: true
      required:
      - age
      - hasPin
      - householdId
      - id
      - nickname
      - tablet
    ChildOverview:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        child:
          $ref: '#/components/schemas/Child'
        session:
          allOf:
          - $ref: '#/components/schemas/SessionReport'
          nullable: true
      required:
      - child
      - session
    ChildProfile:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        age:
          type: integer
      required:
      - age
      - id
      - nickname
    CodeRequest:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        email:
          type: string
          format: idn-email
          maxLength: 254
      required:
      - email
    Command:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/CommandType'
        payload:
          $ref: '#/components/schemas/CommandPayload'
        status:
          $ref: '#/components/schemas/CommandStatus'
        failureReason:
          allOf:
          - $ref: '#/components/schemas/CommandFailureReason'
          nullable: true
        createdAt:
          type: string
          format: date-time
        deliveredAt:
          type: string
          format: date-time
          nullable: true
        sender:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - childId
      - createdAt
      - deliveredAt
      - failureReason
      - id
      - payload
      - sender
      - status
      - type
    CommandFailureReason:
      enum:
      - expired
      - invalidPayload
      - createdBeforeLock
      - createdBeforeResume
      - tooCloseToBedtime
      - alreadyBedtime
      - notPlaying
      - notOnBreak
      - breaksPaused
      - requestClosed
      - tabletRemoved
      type: string
    CommandPayload:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        target:
          allOf:
          - $ref: '#/components/schemas/CommandTarget'
          description: Required by addTime and removeTime.
        bedtimeAt:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
          description: 'Required by setBedtime: epoch milliseconds before the next
            06:00; null is now.'
        requestId:
          type: string
          description: Required by answerTimeRequest.
          maxLength: 64
        isApproved:
          type: boolean
          description: Required by answerTimeRequest.
    CommandStatus:
      enum:
      - sent
      - delivered
      - applied
      - failed
      type: string
    CommandTarget:
      enum:
      - play
      - break
      type: string
    CommandType:
      enum:
      - startBreak
      - setBedtime
      - resume
      - addTime
      - removeTime
      - ping
      - pauseBreaks
      - restoreBreaks
      - answerTimeRequest
      type: string
    Confirmation:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        confirmationCode:
          type: string
          maxLength: 64
      required:
      - confirmationCode
    Dashboard:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        child:
          $ref: '#/components/schemas/Child'
        schedule:
          $ref: '#/components/schemas/Schedule'
        session:
          allOf:
          - $ref: '#/components/schemas/SessionReport'
          nullable: true
        activity:
          $ref: '#/components/schemas/Activity'
        commands:
          type: array
          items:
            $ref: '#/components/schemas/Command'
        lastPing:
          allOf:
          - $ref: '#/components/schemas/Command'
          nullable: true
      required:
      - activity
      - child
      - commands
      - lastPing
      - schedule
      - session
    DeviceInfo:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        timeZone:
          type: string
          maxLength: 64
      required:
      - platform
      - timeZone
    ErrorCode:
      enum:
      - malformedRequest
      - validationFailed
      - invalidToken
      - deviceRemoved
      - forbidden
      - notFound
      - methodNotAllowed
      - idConflict
      - bodyTooLarge
      - throttled
      - serverError
      - serviceUnavailable
      - codeInvalid
      - codeExpired
      - codeAttemptsExceeded
      - freshSignInRequired
      - householdLimitReached
      - childLimitReached
      - revisionConflict
      - tabletExists
      - pairingCodeInvalid
      - pairingCodeExpired
      - pairingCodeUsed
      - tabletNotPaired
      - commandLimitReached
      - membershipRequired
      - storeNotConfigured
      - storeUnavailable
      - purchaseInvalid
      - purchaseBelongsToOtherHousehold
      - ownerOnly
      - ownerCannotLeave
      - householdFull
      - alreadyMember
      - alreadyInvited
      - inviteInvalid
      - inviteExpired
      - inviteRevoked
      - inviteUsed
      - inviteEmailMismatch
      - exportNotReady
      type: string
    Export:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ExportStatus'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - expiresAt
      - id
      - status
    ExportLink:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    ExportStatus:
      enum:
      - pending
      - ready
      - failed
      type: string
    Family:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
          description: Without revoked ones; empty for a co-parent.
        maxMemberCount:
          type: integer
      required:
      - invites
      - maxMemberCount
      - members
    Household:
      type: object
      description: A household as one of its members sees it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        createdAt:
          type: string
          format: date-time
        membership:
          $ref: '#/components/schemas/Membership'
        children:
          type: array
          items:
            $ref: '#/components/schemas/Child'
      required:
      - children
      - createdAt
      - id
      - membership
      - name
      - ownerId
      - role
    Invite:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: idn-email
          maxLength: 254
        status:
          $ref: '#/components/schemas/InviteStatus'
        expiresAt:
          type: string
          format: date-time
      required:
      - email
      - expiresAt
      - id
      - status
    InvitePreview:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        householdName:
          type: string
        inviterEmail:
          type: string
          format: idn-email
          maxLength: 254
        maskedEmail:
          type: string
      required:
      - householdName
      - inviterEmail
      - maskedEmail
    InviteStatus:
      enum:
      - pending
      - accepted
      - revoked
      - failed
      - expired
      type: string
    InviteToken:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        token:
          type: string
          maxLength: 256
      required:
      - token
    LearningEvent:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        lessonId:
          type: string
          maxLength: 64
        correct:
          type: boolean
        completedAt:
          type: string
          format: date-time
      required:
      - completedAt
      - correct
      - id
      - lessonId
    Member:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: idn-email
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        joinedAt:
          type: string
          format: date-time
      required:
      - email
      - id
      - joinedAt
      - role
      - userId
    Membership:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        plan:
          $ref: '#/components/schemas/MembershipPlan'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        isActive:
          type: boolean
        isCancelled:
          type: boolean
          description: Auto-renewal is off, so access ends at `expiresAt`.
      required:
      - expiresAt
      - isActive
      - isCancelled
      - plan
      - status
      - trialEndsAt
    MembershipPlan:
      enum:
      - none
      - trial
      - monthly
      - yearly
      type: string
    MembershipStatus:
      enum:
      - active
      - expired
      type: string
    NewChild:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        nickname:
          type: string
          maxLength: 40
        age:
          type: integer
          maximum: 12
          minimum: 3
        id:
          type: string
          format: uuid
        timeZone:
          type: string
          maxLength: 64
      required:
      - age
      - id
      - nickname
      - timeZone
    NewCommand:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/CommandType'
        payload:
          $ref: '#/components/schemas/CommandPayload'
      required:
      - id
      - payload
      - type
    NewHousehold:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        name:
          type: string
          maxLength: 40
        id:
          type: string
          format: uuid
      required:
      - id
      - name
    NewInvite:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        email:
          type: string
          format: idn-email
          maxLength: 254
      required:
      - email
    NewPurchase:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        store:
          $ref: '#/components/schemas/Store'
        proof:
          type: string
          description: Apple's signed transaction (JWS) or Google's purchase token.
          maxLength: 16384
      required:
      - proof
      - store
    NextActivityCard:
      enum:
      - snack
      - drink
      - blocks
      - outside
      - story
      - drawing
      - music
      - cuddle
      - ball
      - pet
      type: string
    Pairing:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        code:
          type: string
        secret:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - secret
    PairingClaim:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        code:
          type: string
          maxLength: 64
        childId:
          type: string
          format: uuid
        replaceTablet:
          type: boolean
          default: false
      required:
      - childId
      - code
    PairingExchange:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        status:
          $ref: '#/components/schemas/PairingStatus'
        credentials:
          allOf:
          - $ref: '#/components/schemas/TabletCredentials'
          nullable: true
      required:
      - credentials
      - status
    PairingSecret:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        secret:
          type: string
          maxLength: 128
      required:
      - secret
    PairingStatus:
      enum:
      - pending
      - paired
      - expired
      type: string
    PatchedChildUpdate:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        nickname:
          type: string
          maxLength: 40
        age:
          type: integer
          maximum: 12
          minimum: 3
    PatchedHouseholdUpdate:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        name:
          type: string
          maxLength: 40
    PendingCommands:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        commands:
          type: array
          items:
            $ref: '#/components/schemas/Command'
        configVersion:
          type: integer
      required:
      - commands
      - configVersion
    PermissionStatus:
      enum:
      - granted
      - denied
      - notRequired
      - unsupported
      type: string
    Pin:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        pinHash:
          type: string
          maxLength: 128
          minLength: 16
          pattern: ^[0-9a-fA-F]+$
        pinSalt:
          type: string
          maxLength: 128
          minLength: 16
          pattern: ^[0-9a-fA-F]+$
      required:
      - pinHash
      - pinSalt
    Platform:
      enum:
      - android
      - ios
      type: string
    Protection:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        authorisation:
          $ref: '#/components/schemas/PermissionStatus'
        notifications:
          $ref: '#/components/schemas/PermissionStatus'
        batteryExemption:
          $ref: '#/components/schemas/PermissionStatus'
        usageAccess:
          $ref: '#/components/schemas/PermissionStatus'
      required:
      - authorisation
      - batteryExemption
      - notifications
      - usageAccess
    Role:
      enum:
      - owner
      - coparent
      type: string
    Schedule:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        revision:
          type: integer
          minimum: 1
          description: In a request, the revision that the edit is based on.
        playMinutes:
          type: integer
          maximum: 120
          minimum: 10
        breakMinutes:
          type: integer
          maximum: 30
          minimum: 3
        headsUpMinutes:
          type: integer
          maximum: 15
          minimum: 2
        bedtimes:
          $ref: '#/components/schemas/Bedtimes'
        timeZone:
          type: string
          maxLength: 64
        learningOn:
          type: boolean
        activityTypes:
          type: array
          items:
            $ref: '#/components/schemas/ActivityType'
          maxItems: 4
        voiceOn:
          type: boolean
        timeRequestsOn:
          type: boolean
        nextActivityCards:
          type: array
          items:
            $ref: '#/components/schemas/NextActivityCard'
          maxItems: 6
        bedtimeSteps:
          type: array
          items:
            $ref: '#/components/schemas/BedtimeStep'
          maxItems: 4
        stillRobotOn:
          type: boolean
        plainSceneOn:
          type: boolean
        digitsHidden:
          type: boolean
        slowSpeechOn:
          type: boolean
        quietLookOn:
          type: boolean
          nullable: true
          description: Null leaves it to the child's age.
      required:
      - activityTypes
      - bedtimeSteps
      - bedtimes
      - breakMinutes
      - digitsHidden
      - headsUpMinutes
      - learningOn
      - nextActivityCards
      - plainSceneOn
      - playMinutes
      - quietLookOn
      - revision
      - slowSpeechOn
      - stillRobotOn
      - timeRequestsOn
      - timeZone
      - voiceOn
    SessionReport:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Rises on each device; an older report is ignored.
        state:
          $ref: '#/components/schemas/SessionState'
        stateEndsAt:
          type: string
          format: date-time
          nullable: true
        adjustMinutes:
          type: integer
          maximum: 2147483647
          minimum: -2147483647
        updatedAt:
          type: string
          format: date-time
        engineState:
          type: object
          additionalProperties: {}
      required:
      - adjustMinutes
      - engineState
      - sequence
      - state
      - stateEndsAt
      - updatedAt
    SessionState:
      enum:
      - playing
      - headsUp
      - finalWarning
      - onBreak
      - breakOver
      - bedtimeWarning
      - bedtime
      type: string
    SignInRequest:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        email:
          type: string
          format: idn-email
          maxLength: 254
        code:
          type: string
          maxLength: 64
      required:
      - code
      - email
    SignInResult:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SingleMode:
      enum:
      - single
      type: string
    Store:
      enum:
      - apple
      - google
      type: string
    Tablet:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        mode:
          $ref: '#/components/schemas/TabletMode'
        platform:
          $ref: '#/components/schemas/Platform'
        authorised:
          type: boolean
        isRevoked:
          type: boolean
          description: Authorisation was granted and is no longer.
        lastSeenAt:
          type: string
          format: date-time
        isScreenOn:
          type: boolean
        timeZone:
          type: string
        protection:
          allOf:
          - $ref: '#/components/schemas/Protection'
          nullable: true
      required:
      - authorised
      - id
      - isRevoked
      - isScreenOn
      - lastSeenAt
      - mode
      - platform
      - protection
      - timeZone
    TabletConfig:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        configVersion:
          type: integer
        deviceId:
          type: string
          format: uuid
        householdId:
          type: string
          format: uuid
        mode:
          $ref: '#/components/schemas/TabletMode'
        child:
          $ref: '#/components/schemas/ChildProfile'
        schedule:
          $ref: '#/components/schemas/Schedule'
        pinHash:
          type: string
          nullable: true
        pinSalt:
          type: string
          nullable: true
        membership:
          $ref: '#/components/schemas/Membership'
      required:
      - child
      - configVersion
      - deviceId
      - householdId
      - membership
      - mode
      - pinHash
      - pinSalt
      - schedule
    TabletCredentials:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        deviceToken:
          type: string
        config:
          $ref: '#/components/schemas/TabletConfig'
      required:
      - config
      - deviceToken
    TabletMode:
      enum:
      - single
      - paired
      type: string
    TabletModeUpdate:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        mode:
          $ref: '#/components/schemas/SingleMode'
      required:
      - mode
    TabletRegistration:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        timeZone:
          type: string
          maxLength: 64
        replaceTablet:
          type: boolean
          default: false
      required:
      - platform
      - timeZone
    TabletReport:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        session:
          $ref: '#/components/schemas/SessionReport'
        status:
          $ref: '#/components/schemas/TabletStatus'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
          maxItems: 200
        learningEvents:
          type: array
          items:
            $ref: '#/components/schemas/LearningEvent'
          maxItems: 200
      required:
      - entries
      - learningEvents
    TabletReportResult:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        configVersion:
          type: integer
        rejectedIds:
          type: array
          items:
            type: string
      required:
      - configVersion
      - rejectedIds
    TabletStatus:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Rises when the status changes; a lower one is ignored.
        protection:
          $ref: '#/components/schemas/Protection'
        isScreenOn:
          type: boolean
        timeZone:
          type: string
          maxLength: 64
      required:
      - isScreenOn
      - protection
      - timeZone
    TimeRequestStatus:
      enum:
      - pending
      - approved
      - declined
      - unanswered
      type: string
    User:
      type: object
      description: The base of every request and response body. Services do the writing,
        not serializers.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: idn-email
          maxLength: 254
      required:
      - email
      - id
    WarningKind:
      enum:
      - headsUp
      - finalWarning
      - bedtimeWarning
      type: string
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      description: A parent token or a device token.
