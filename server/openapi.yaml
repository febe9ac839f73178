openapi: 3.1.0
info:
  title: Evenkeel API
  version: 1.0.0
paths:
  /api/v1/answers/{id}/audio:
    get:
      operationId: answers_audio_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - answers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives:
    get:
      operationId: archives_list
      description: One archive for each couple that the caller's partner left, unless
        it is empty.
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArchiveList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}:
    delete:
      operationId: archives_destroy
      description: Hide the archive for good. Each author can still export their own
        records.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/gratitude:
    get:
      operationId: archives_gratitude_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArchivedNoteList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/moments:
    get:
      operationId: archives_moments_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArchivedMomentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/moments/{record}/photo:
    get:
      operationId: archives_moments_photo_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: record
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/stories:
    get:
      operationId: archives_stories_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArchivedStoryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/stories/{record}/image:
    get:
      operationId: archives_stories_image_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: record
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/archives/{id}/thank-yous:
    get:
      operationId: archives_thank_yous_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArchivedNoteList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/logout-others:
    post:
      operationId: auth_logout_others_create
      description: End the caller's other sessions and close their sockets.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/nonce:
    post:
      operationId: auth_nonce_create
      description: A nonce for the provider to put into an ID token. It works once,
        within 10 minutes.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Nonce'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/platform:
    post:
      operationId: auth_platform_create
      description: Sign in with a provider's ID token. The first sign-in creates the
        account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlatformSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/providers:
    get:
      operationId: auth_providers_retrieve
      description: The configured sign-in providers, with their client id for each
        platform.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderClientList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/reset-code:
    post:
      operationId: auth_reset_code_create
      description: Email a password reset code. The response is the same for an unknown
        address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/reset-password:
    post:
      operationId: auth_reset_password_create
      description: Set a new password with the emailed code, end every session and
        start a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/auth/signup:
    post:
      operationId: auth_signup_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignupRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/balance:
    get:
      operationId: balance_retrieve
      parameters:
      - in: query
        name: weekKey
        schema:
          type: string
          minLength: 1
          pattern: ^2\d{3}-W\d{2}$
      tags:
      - balance
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekBalance'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/calendar:
    get:
      operationId: calendar_retrieve
      description: The previous, current and next week in the couple's zone, or a
        solo user's own.
      tags:
      - calendar
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Calendar'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/couples:
    post:
      operationId: couples_create
      description: Create the caller's invite, or replace its code.
      tags:
      - couples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoupleSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Couple'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/couples/current:
    patch:
      operationId: couples_current_partial_update
      tags:
      - couples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCoupleSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Couple'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/couples/invites/{code}:
    get:
      operationId: couples_invites_retrieve
      description: Name the inviter, for the confirmation before joining.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - couples
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/couples/join:
    post:
      operationId: couples_join_create
      tags:
      - couples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/couples/leave:
    post:
      operationId: couples_leave_create
      description: End the couple for both partners, at once and for good.
      tags:
      - couples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/date-ideas:
    get:
      operationId: date_ideas_list
      description: The latest generation without its dismissed ideas, and the generations
        left today.
      tags:
      - date-ideas
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestIdeas'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/date-ideas/{id}:
    patch:
      operationId: date_ideas_partial_update
      description: Save or dismiss an idea for both partners.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - date-ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDateIdeaEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DateIdea'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/date-ideas/generate:
    post:
      operationId: date_ideas_generate_create
      tags:
      - date-ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GenerateIdeasRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestIdeas'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/date-ideas/saved:
    get:
      operationId: date_ideas_saved_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - date-ideas
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDateIdeaList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/entries:
    get:
      operationId: entries_list
      description: Both partners' entries of one week, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: weekKey
        schema:
          type: string
          minLength: 1
          pattern: ^2\d{3}-W\d{2}$
      tags:
      - entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: entries_create
      description: Log an entry. The server fills the optional fields that are omitted.
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/entries/{id}:
    get:
      operationId: entries_retrieve
      description: One entry, as its week's list shows it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: entries_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEntryEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: entries_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/entry-repeats:
    get:
      operationId: entry_repeats_list
      description: The tasks that the caller is likely to log again.
      tags:
      - entry-repeats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/entry-suggestions:
    post:
      operationId: entry_suggestions_create
      description: One suggestion per title, in the same order.
      tags:
      - entry-suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TitlesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/feelings:
    get:
      operationId: feelings_list
      description: Both partners' shared feelings and the caller's private ones, newest
        first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - feelings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeelingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: feelings_create
      tags:
      - feelings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeelingCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feeling'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/feelings/{id}:
    get:
      operationId: feelings_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feelings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feeling'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: feelings_partial_update
      description: Share a private feeling, or withdraw a shared one by making it
        private.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feelings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFeelingEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feeling'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: feelings_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feelings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/feelings/{id}/reply:
    put:
      operationId: feelings_reply_update
      description: Reply to the partner's feeling, or replace the earlier reply.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feelings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeelingReplyTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feeling'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/gratitude:
    get:
      operationId: gratitude_list
      description: Both partners' notes, latest day first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - gratitude
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGratitudeList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: gratitude_create
      description: Write the caller's note for the couple-local day of `createdAt`.
      tags:
      - gratitude
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GratitudeCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gratitude'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/gratitude/{id}:
    patch:
      operationId: gratitude_partial_update
      description: Edit a note. `editedAt` must fall on the note's day.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gratitude
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGratitudeEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gratitude'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: gratitude_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gratitude
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/health:
    get:
      operationId: health_retrieve
      description: Check that the server reaches its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-request-previews:
    post:
      operationId: help_request_previews_create
      description: The phrase, estimate and window for a typed task. Nothing is stored.
      tags:
      - help-request-previews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HelpRequestTaskRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestSuggestion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-request-suggestions:
    get:
      operationId: help_request_suggestions_list
      description: Tasks to ask for or, with `isOffer`, to take over. The best is
        first.
      parameters:
      - in: query
        name: isOffer
        schema:
          type: boolean
      tags:
      - help-request-suggestions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestSuggestionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests:
    get:
      operationId: help_requests_list
      description: Both partners' requests and offers, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHelpRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: help_requests_create
      description: Ask for help. With `isOffer`, the caller is the doer and the request
        starts accepted.
      tags:
      - help-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HelpRequestCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/accept:
    post:
      operationId: help_requests_accept_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/cancel:
    post:
      operationId: help_requests_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/complete:
    post:
      operationId: help_requests_complete_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/decline:
    post:
      operationId: help_requests_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/postpone:
    post:
      operationId: help_requests_postpone_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/help-requests/{id}/reopen:
    post:
      operationId: help_requests_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - help-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me/delete:
    post:
      operationId: me_delete_create
      description: Close the account at once, and start the job that purges its records
        and files.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReauthenticationRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me/export:
    post:
      operationId: me_export_create
      description: A ZIP of everything that the caller authored.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReauthenticationRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me/password:
    post:
      operationId: me_password_create
      description: Change or add the caller's password, and sign their other devices
        out.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me/providers:
    get:
      operationId: me_providers_retrieve
      description: The providers with which the caller can reauthenticate.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderClientList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/me/push-token:
    put:
      operationId: me_push_token_update
      description: Set the native push token of the calling device.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/moments:
    get:
      operationId: moments_list
      description: Both partners' moments, newest first, and their total `count`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMomentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: moments_create
      tags:
      - moments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MomentCreateRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MomentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Moment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/moments/{id}:
    patch:
      operationId: moments_partial_update
      description: A multipart `photo` adds or replaces the photo, and a null one
        removes it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMomentEditRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedMomentEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Moment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: moments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/moments/{id}/photo:
    get:
      operationId: moments_photo_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/moments/{id}/thumbnail:
    get:
      operationId: moments_thumbnail_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/moments/draw:
    get:
      operationId: moments_draw_retrieve
      description: A random moment other than `previousId`, unless that is the only
        one.
      parameters:
      - in: query
        name: previousId
        schema:
          type: string
          format: uuid
      tags:
      - moments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draw'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pact-completions:
    post:
      operationId: pact_completions_create
      description: Complete an occurrence by logging an entry. Deleting that entry
        undoes it.
      tags:
      - pact-completions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PactCompletionCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PactEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pact-occurrences:
    get:
      operationId: pact_occurrences_list
      description: This and next week's occurrences, and later ones up to the caller's
        60th alert.
      tags:
      - pact-occurrences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OccurrenceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts:
    get:
      operationId: pacts_list
      description: The couple's pacts that have not ended, newest first.
      tags:
      - pacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PactList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: pacts_create
      description: Propose a pact. The caller counts as agreed.
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PactCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}:
    get:
      operationId: pacts_retrieve
      description: One pact. A deleted one has the status `ended`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: pacts_partial_update
      description: Change terms, which returns the pact to `proposed`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPactEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: pacts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/agree:
    post:
      operationId: pacts_agree_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PactRevisionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/decline:
    post:
      operationId: pacts_decline_create
      description: Decline or withdraw a proposal. A pact that was agreed before returns
        to how it was.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PactRevisionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/pause:
    post:
      operationId: pacts_pause_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/resume:
    post:
      operationId: pacts_resume_create
      description: Propose a paused or declined pact again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/skip:
    post:
      operationId: pacts_skip_create
      description: Skip one of the caller's occurrences.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OccurrenceDateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/pacts/{id}/take:
    post:
      operationId: pacts_take_create
      description: Take a skipped occurrence. For the pact's owner, this undoes the
        skip.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OccurrenceDateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/questions:
    get:
      operationId: questions_list
      description: One question per day, from today back to the day of pairing.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date
      tags:
      - questions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuestionPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/questions/{date}:
    get:
      operationId: questions_retrieve
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - questions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyQuestion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/questions/{date}/answer:
    put:
      operationId: questions_answer_update
      description: Create the caller's answer, or replace it while the partner has
        not answered.
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - questions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerSaveRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AnswerSaveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyQuestion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories:
    get:
      operationId: stories_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStoryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}:
    get:
      operationId: stories_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: stories_destroy
      description: Remove the story for the caller. The partner keeps it until they
        delete it too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}/image:
    get:
      operationId: stories_image_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}/retry:
    post:
      operationId: stories_retry_create
      description: Generate a failed story again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}/share-image:
    get:
      operationId: stories_share_image_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}/thumbnail:
    get:
      operationId: stories_thumbnail_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/stories/{id}/visibility:
    put:
      operationId: stories_visibility_update
      description: Set the label that both partners see. It publishes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoryVisibilityRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/surprise-cards:
    get:
      operationId: surprise_cards_list
      description: The couple's cards, most recently sealed or revealed first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - sealed
          - revealed
          type: string
          minLength: 1
      tags:
      - surprise-cards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSurpriseCardList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: surprise_cards_create
      description: Seal and send a card. Sending is not a reveal vote.
      tags:
      - surprise-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SurpriseCardCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurpriseCard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/surprise-cards/{id}:
    get:
      operationId: surprise_cards_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surprise-cards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurpriseCard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: surprise_cards_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surprise-cards
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/surprise-cards/{id}/reveal:
    post:
      operationId: surprise_cards_reveal_create
      description: Vote to reveal the card. It opens with the second partner's vote.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - surprise-cards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SurpriseCard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/thank-yous:
    get:
      operationId: thank_yous_list
      description: The thank-yous that the caller sent and received, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - thank-yous
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThankYouList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: thank_yous_create
      description: Thank the partner with a note, for one of their entries, or both.
      tags:
      - thank-yous
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThankYouCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThankYou'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/thank-yous/{id}:
    get:
      operationId: thank_yous_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thank-yous
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThankYou'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: thank_yous_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thank-yous
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/thanked-entries:
    get:
      operationId: thanked_entries_list
      description: The entries of one week for which the caller has sent a thank-you.
      parameters:
      - in: query
        name: weekKey
        schema:
          type: string
          minLength: 1
          pattern: ^2\d{3}-W\d{2}$
      tags:
      - thanked-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThankedEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/timezones:
    get:
      operationId: timezones_retrieve
      description: Up to 20 time zones that match a city or a part of their name.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - timezones
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimezoneList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/todos:
    get:
      operationId: todos_list
      description: The caller's open to-dos and those completed in the last 25 hours,
        newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - todos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTodoList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: todos_create
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TodoCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/todos/{id}:
    patch:
      operationId: todos_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTodoEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: todos_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/transcriptions:
    post:
      operationId: transcriptions_create
      description: Transcribe a recording, which is not stored.
      tags:
      - transcriptions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/unread-items:
    get:
      operationId: unread_items_list
      description: What awaits the caller, most important first.
      tags:
      - unread-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadItemList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /api/v1/unread-items/mark-seen:
    post:
      operationId: unread_items_mark_seen_create
      tags:
      - unread-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkSeenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Answer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        text:
          type:
          - string
          - 'null'
          readOnly: true
          description: Null for a spoken answer.
        transcript:
          type:
          - string
          - 'null'
          readOnly: true
          description: Null for a typed answer.
        audioPath:
          type:
          - string
          - 'null'
          readOnly: true
        audioDurationSeconds:
          type:
          - number
          - 'null'
          format: double
        createdAt:
          type: string
          format: date-time
          description: Replacing an answer renews it.
      required:
      - audioDurationSeconds
      - audioPath
      - createdAt
      - id
      - text
      - transcript
      - userId
    AnswerSaveRequest:
      type: object
      properties:
        coupleId:
          type: string
          format: uuid
        text:
          type: string
          description: The typed answer, or the transcript of a spoken one, which
            may be empty.
          maxLength: 1000
        audio:
          type: string
          format: binary
        keepsAudio:
          type: boolean
          default: false
          description: Retains the recording of the answer that this one replaces.
      required:
      - coupleId
      - text
    Archive:
      type: object
      properties:
        id:
          type: string
          format: uuid
        partnerName:
          type: string
          description: Empty once that account is purged.
        pairedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        sections:
          type: array
          items:
            enum:
            - moments
            - gratitude
            - thank-yous
            - stories
            type: string
          readOnly: true
          description: The sections that hold a record.
      required:
      - endedAt
      - id
      - pairedAt
      - partnerName
      - sections
    ArchiveList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Archive'
      required:
      - results
    ArchivedMoment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        photoAspectRatio:
          type:
          - number
          - 'null'
          format: double
          description: Null without a photo.
      required:
      - createdAt
      - id
      - photoAspectRatio
      - text
      - userId
    ArchivedNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - text
      - userId
    ArchivedStory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        weekKey:
          type: string
        title:
          type: string
        text:
          type: string
      required:
      - id
      - text
      - title
      - weekKey
    Calendar:
      type: object
      properties:
        timezone:
          type: string
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/CalendarWeek'
      required:
      - timezone
      - weeks
    CalendarDay:
      type: object
      properties:
        date:
          type: string
          format: date
        startsAt:
          type: string
          format: date-time
      required:
      - date
      - startsAt
    CalendarWeek:
      type: object
      properties:
        weekKey:
          type: string
          pattern: ^2\d{3}-W\d{2}$
        endsAt:
          type: string
          format: date-time
          description: The first instant of the following week.
        days:
          type: array
          items:
            $ref: '#/components/schemas/CalendarDay'
      required:
      - days
      - endsAt
      - weekKey
    Couple:
      type: object
      properties:
        id:
          type: string
          format: uuid
        timezone:
          type: string
        inviteCode:
          type:
          - string
          - 'null'
        inviteUrl:
          type:
          - string
          - 'null'
          readOnly: true
        inviteExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        pairedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - id
      - inviteCode
      - inviteExpiresAt
      - inviteUrl
      - pairedAt
      - timezone
    CoupleSettingsRequest:
      type: object
      properties:
        timezone:
          type: string
          minLength: 1
    DailyQuestion:
      type: object
      properties:
        id:
          type: string
          format: date
        date:
          type: string
          format: date
        text:
          type: string
        mood:
          enum:
          - playful
          - memories
          - everyday
          - dreams
          - deep
          type: string
        ownAnswer:
          oneOf:
          - $ref: '#/components/schemas/Answer'
          - type: 'null'
        partnerAnswer:
          oneOf:
          - $ref: '#/components/schemas/Answer'
          - type: 'null'
          description: Null until the caller answers.
        hasPartnerAnswered:
          type: boolean
        partnerAnswerId:
          type:
          - string
          - 'null'
          format: uuid
          description: The `itemId` of the answer's unread item.
      required:
      - date
      - hasPartnerAnswered
      - id
      - mood
      - ownAnswer
      - partnerAnswer
      - partnerAnswerId
      - text
    DateIdea:
      type: object
      properties:
        saved:
          type: boolean
        dismissed:
          type: boolean
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        reason:
          type: string
        estCost:
          enum:
          - low
          - medium
          - high
          type: string
        setting:
          enum:
          - home
          - out
          type: string
        category:
          enum:
          - food
          - drinks
          - outdoors
          - active
          - culture
          - music
          - film
          - games
          - making
          - cozy
          - learning
          - trip
          type: string
        durationMinutes:
          type: integer
      required:
      - category
      - description
      - dismissed
      - durationMinutes
      - estCost
      - id
      - reason
      - saved
      - setting
      - title
    Draw:
      type: object
      properties:
        moment:
          oneOf:
          - $ref: '#/components/schemas/Moment'
          - type: 'null'
          description: Null when the jar is empty.
      required:
      - moment
    Entry:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        id:
          type: string
          format: uuid
        coupleId:
          type:
          - string
          - 'null'
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          type:
          - string
          - 'null'
          description: Null when hidden from the viewer.
        isTitleHidden:
          type: boolean
        tagSource:
          enum:
          - auto
          - user
          type: string
        source:
          enum:
          - voice
          - text
          - request
          - pact
          - todo
          type: string
        doneAt:
          type: string
          format: date-time
        weekKey:
          type: string
        localDate:
          type: string
          format: date
      required:
      - area
      - coupleId
      - doneAt
      - icon
      - id
      - isTitleHidden
      - localDate
      - minutes
      - source
      - tag
      - tagSource
      - title
      - userId
      - weekKey
    EntryCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        isTitleHidden:
          type: boolean
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        doneAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        coupleId:
          type:
          - string
          - 'null'
          format: uuid
        source:
          enum:
          - voice
          - text
          - todo
          type: string
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        tagSource:
          enum:
          - auto
          - user
          type: string
      required:
      - coupleId
      - doneAt
      - id
      - source
      - title
    Feeling:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        emotion:
          enum:
          - happy
          - loved
          - grateful
          - calm
          - tired
          - stressed
          - overwhelmed
          - anxious
          - sad
          - lonely
          - unseen
          - frustrated
          type: string
        intensity:
          type: integer
          maximum: 5
          minimum: 1
        userId:
          type: string
          format: uuid
        need:
          enum:
          - listen
          - hug
          - hand
          - space
          - talk
          - sharing
          - null
          type:
          - string
          - 'null'
        note:
          type:
          - string
          - 'null'
        isPrivate:
          type: boolean
        createdAt:
          type: string
          format: date-time
        postedAt:
          type: string
          format: date-time
          description: Follows createdAt if it was shared later.
        reply:
          oneOf:
          - $ref: '#/components/schemas/FeelingReply'
          - type: 'null'
      required:
      - coupleId
      - createdAt
      - emotion
      - id
      - intensity
      - isPrivate
      - need
      - note
      - postedAt
      - reply
      - userId
    FeelingCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        emotion:
          enum:
          - happy
          - loved
          - grateful
          - calm
          - tired
          - stressed
          - overwhelmed
          - anxious
          - sad
          - lonely
          - unseen
          - frustrated
          type: string
        intensity:
          type: integer
          maximum: 5
          minimum: 1
        need:
          enum:
          - listen
          - hug
          - hand
          - space
          - talk
          - sharing
          - null
          type:
          - string
          - 'null'
        note:
          type:
          - string
          - 'null'
          maxLength: 500
        isPrivate:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - emotion
      - id
      - intensity
    FeelingReply:
      type: object
      properties:
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - text
    FeelingReplyTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - text
    GenerateIdeasRequest:
      type: object
      properties:
        coupleId:
          type: string
          format: uuid
        budget:
          enum:
          - low
          - medium
          - high
          type: string
        city:
          type: string
          maxLength: 100
      required:
      - budget
      - city
      - coupleId
    Gratitude:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - createdAt
      - date
      - id
      - text
      - userId
    GratitudeCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 280
        createdAt:
          type: string
          format: date-time
        replacesId:
          type: string
          format: uuid
          description: The caller's note of the same day that this one replaces.
      required:
      - coupleId
      - id
      - text
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    HelpRequest:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        task:
          type: string
        phrase:
          type: string
          description: The imperative in "Could you ___?". Empty if the task has no
            such form.
        window:
          enum:
          - next_hour
          - today
          - tonight
          - tomorrow
          - weekend
          - none
          type: string
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        fromUserId:
          type: string
          format: uuid
          description: The partner who gets help.
        toUserId:
          type: string
          format: uuid
          description: The partner who does the task.
        status:
          enum:
          - sent
          - accepted
          - declined
          - done
          - canceled
          - expired
          type: string
        isOffer:
          type: boolean
        isPostponed:
          type: boolean
        wasReachableByPush:
          type: boolean
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        acceptedAt:
          type:
          - string
          - 'null'
          format: date-time
        respondedAt:
          type:
          - string
          - 'null'
          format: date-time
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        entryId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - acceptedAt
      - area
      - completedAt
      - coupleId
      - createdAt
      - entryId
      - expiresAt
      - fromUserId
      - icon
      - id
      - isOffer
      - isPostponed
      - minutes
      - phrase
      - respondedAt
      - status
      - tag
      - task
      - toUserId
      - wasReachableByPush
      - window
    HelpRequestCreateRequest:
      type: object
      properties:
        task:
          type: string
          minLength: 1
          maxLength: 120
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        window:
          enum:
          - next_hour
          - today
          - tonight
          - tomorrow
          - weekend
          - none
          type: string
        isOffer:
          type: boolean
      required:
      - coupleId
      - id
      - minutes
      - task
    HelpRequestTaskRequest:
      type: object
      properties:
        task:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - task
    Invite:
      type: object
      properties:
        inviterName:
          type: string
      required:
      - inviterName
    JoinRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: An invite code or link.
          maxLength: 500
      required:
      - code
    LatestIdeas:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DateIdea'
        generationsLeft:
          type: integer
      required:
      - generationsLeft
      - results
    LeaveRequest:
      type: object
      properties:
        coupleId:
          type: string
          format: uuid
      required:
      - coupleId
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MarkSeenRequest:
      type: object
      properties:
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          description: The ids of the opened records.
          maxItems: 500
      required:
      - itemIds
    Moment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        text:
          type: string
        photoPath:
          type:
          - string
          - 'null'
          readOnly: true
        thumbnailPath:
          type:
          - string
          - 'null'
          readOnly: true
        photoAspectRatio:
          type:
          - number
          - 'null'
          format: double
          description: Width over height.
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - createdAt
      - id
      - photoAspectRatio
      - photoPath
      - text
      - thumbnailPath
      - userId
    MomentCreateRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
        photo:
          type:
          - string
          - 'null'
          format: binary
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - id
      - text
    Nonce:
      type: object
      properties:
        nonce:
          type: string
      required:
      - nonce
    Occurrence:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The occurrence's date in the couple's time zone.
        pactId:
          type: string
          format: uuid
        startsAt:
          type: string
          format: date-time
        alertAt:
          type: string
          format: date-time
        ownerUserId:
          type: string
          format: uuid
          description: The pact's owner, or whoever took this one.
        isSkipped:
          type: boolean
        isProvisional:
          type: boolean
          description: The partner has yet to agree.
        completion:
          oneOf:
          - $ref: '#/components/schemas/PactCompletion'
          - type: 'null'
      required:
      - alertAt
      - completion
      - date
      - isProvisional
      - isSkipped
      - ownerUserId
      - pactId
      - startsAt
    OccurrenceDateRequest:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The occurrence's date in the couple's time zone.
      required:
      - date
    OccurrenceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Occurrence'
        pacts:
          type: array
          items:
            $ref: '#/components/schemas/PactTask'
      required:
      - pacts
      - results
    Pact:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        title:
          type: string
          maxLength: 120
        ownerUserId:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: In the couple's time zone.
        alertLeadMin:
          enum:
          - 15
          - 30
          - 60
          type: integer
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        status:
          enum:
          - proposed
          - active
          - paused
          - declined
          - ended
          type: string
        revision:
          type: integer
        lastChange:
          enum:
          - proposed
          - edited
          - resumed
          - agreed
          - declined
          - withdrawn
          - paused
          - deleted
          - taken
          type: string
        changedBy:
          type: string
          format: uuid
        proposedBy:
          type: string
          format: uuid
        agreedBy:
          type: array
          items:
            type: string
            format: uuid
        agreedOn:
          type:
          - string
          - 'null'
          format: date
          description: Null if never agreed.
        previousTerms:
          oneOf:
          - $ref: '#/components/schemas/PactTerms'
          - type: 'null'
          description: The terms that an open proposal replaces.
      required:
      - agreedBy
      - agreedOn
      - alertLeadMin
      - area
      - changedBy
      - coupleId
      - icon
      - id
      - lastChange
      - minutes
      - ownerUserId
      - previousTerms
      - proposedBy
      - revision
      - status
      - tag
      - time
      - title
      - weekdays
    PactCompletion:
      type: object
      properties:
        entryId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
      required:
      - entryId
      - userId
    PactCompletionCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        isTitleHidden:
          type: boolean
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        doneAt:
          type: string
          format: date-time
        date:
          type: string
          format: date
          description: The occurrence's date in the couple's time zone.
        id:
          type: string
          format: uuid
          description: The id of the new entry.
        coupleId:
          type: string
          format: uuid
        pactId:
          type: string
          format: uuid
      required:
      - coupleId
      - date
      - doneAt
      - id
      - pactId
      - title
    PactCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        ownerUserId:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: In the couple's time zone.
        alertLeadMin:
          enum:
          - 15
          - 30
          - 60
          type: integer
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
      required:
      - alertLeadMin
      - coupleId
      - id
      - ownerUserId
      - time
      - title
      - weekdays
    PactEntry:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        id:
          type: string
          format: uuid
        coupleId:
          type:
          - string
          - 'null'
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          type:
          - string
          - 'null'
          description: Null when hidden from the viewer.
        isTitleHidden:
          type: boolean
        tagSource:
          enum:
          - auto
          - user
          type: string
        source:
          enum:
          - voice
          - text
          - request
          - pact
          - todo
          type: string
        doneAt:
          type: string
          format: date-time
        weekKey:
          type: string
        localDate:
          type: string
          format: date
        date:
          type: string
          format: date
          description: The occurrence's date in the couple's time zone.
        pactId:
          type: string
          format: uuid
      required:
      - area
      - coupleId
      - date
      - doneAt
      - icon
      - id
      - isTitleHidden
      - localDate
      - minutes
      - pactId
      - source
      - tag
      - tagSource
      - title
      - userId
      - weekKey
    PactList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pact'
      required:
      - results
    PactRevisionRequest:
      type: object
      properties:
        revision:
          type: integer
          description: The revision that the caller saw.
      required:
      - revision
    PactTask:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        id:
          type: string
          format: uuid
        title:
          type: string
        ownerUserId:
          type: string
          format: uuid
      required:
      - area
      - icon
      - id
      - minutes
      - ownerUserId
      - tag
      - title
    PactTerms:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        ownerUserId:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: In the couple's time zone.
        alertLeadMin:
          enum:
          - 15
          - 30
          - 60
          type: integer
        minutes:
          type: integer
          maximum: 600
          minimum: 1
      required:
      - alertLeadMin
      - ownerUserId
      - time
      - title
      - weekdays
    PaginatedArchivedMomentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArchivedMoment'
        next:
          type:
          - string
          - 'null'
    PaginatedArchivedNoteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArchivedNote'
        next:
          type:
          - string
          - 'null'
    PaginatedArchivedStoryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArchivedStory'
        next:
          type:
          - string
          - 'null'
    PaginatedDateIdeaList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DateIdea'
        next:
          type:
          - string
          - 'null'
    PaginatedEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        next:
          type:
          - string
          - 'null'
    PaginatedFeelingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feeling'
        next:
          type:
          - string
          - 'null'
    PaginatedGratitudeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Gratitude'
        next:
          type:
          - string
          - 'null'
    PaginatedHelpRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HelpRequest'
        next:
          type:
          - string
          - 'null'
    PaginatedMomentList:
      type: object
      required:
      - results
      - next
      - count
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Moment'
        next:
          type:
          - string
          - 'null'
        count:
          type: integer
    PaginatedStoryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Story'
        next:
          type:
          - string
          - 'null'
    PaginatedSurpriseCardList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SurpriseCard'
        next:
          type:
          - string
          - 'null'
    PaginatedThankYouList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThankYou'
        next:
          type:
          - string
          - 'null'
    PaginatedTodoList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Todo'
        next:
          type:
          - string
          - 'null'
    Partner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        interests:
          type: array
          items:
            type: string
      required:
      - displayName
      - id
      - interests
    PasswordChangeRequest:
      type: object
      description: Either `password`, or `provider` with an `idToken` that has a fresh
        nonce.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        provider:
          enum:
          - apple
          - google
          type: string
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
        newPassword:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
        newPassword:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - code
      - email
      - newPassword
    PatchedCoupleSettingsRequest:
      type: object
      properties:
        timezone:
          type: string
          minLength: 1
    PatchedDateIdeaEditRequest:
      type: object
      properties:
        saved:
          type: boolean
        dismissed:
          type: boolean
    PatchedEntryEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        isTitleHidden:
          type: boolean
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        doneAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    PatchedFeelingEditRequest:
      type: object
      properties:
        editedAt:
          type: string
          format: date-time
        isPrivate:
          type: boolean
    PatchedGratitudeEditRequest:
      type: object
      properties:
        editedAt:
          type: string
          format: date-time
        text:
          type: string
          minLength: 1
          maxLength: 280
        previousText:
          type: string
          minLength: 1
          description: The edit is a conflict if the stored text differs from this.
    PatchedMomentEditRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
        photo:
          type:
          - string
          - 'null'
          format: binary
        editedAt:
          type: string
          format: date-time
    PatchedPactEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        ownerUserId:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 'ISO weekdays: 1 is Monday.'
          maxItems: 7
          minItems: 1
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: In the couple's time zone.
        alertLeadMin:
          enum:
          - 15
          - 30
          - 60
          type: integer
        minutes:
          type: integer
          maximum: 600
          minimum: 1
        revision:
          type: integer
          description: The revision that the caller saw.
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 50
        interests:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 10
        city:
          type: string
          maxLength: 100
        budget:
          enum:
          - low
          - medium
          - high
          type: string
        timezone:
          type: string
          minLength: 1
        quietStart:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        quietEnd:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        reminderTone:
          enum:
          - gentle
          - direct
          type: string
        eveningReminderEnabled:
          type: boolean
        balanceChipStyle:
          enum:
          - percentages
          - words
          type: string
    PatchedTodoEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueAt:
          type:
          - string
          - 'null'
          format: date-time
        remindAt:
          type:
          - string
          - 'null'
          format: date-time
        editedAt:
          type: string
          format: date-time
        done:
          type: boolean
    PlatformSignInRequest:
      type: object
      properties:
        provider:
          enum:
          - apple
          - google
          type: string
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
        timezone:
          type: string
          minLength: 1
      required:
      - idToken
      - provider
    ProviderClient:
      type: object
      properties:
        provider:
          enum:
          - apple
          - google
          type: string
        platform:
          type: string
          description: React Native's `Platform.OS`.
        clientId:
          type: string
      required:
      - clientId
      - platform
      - provider
    ProviderClientList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProviderClient'
      required:
      - results
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          enum:
          - ios
          - android
          type: string
      required:
      - platform
      - token
    QuestionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DailyQuestion'
        next:
          type:
          - string
          - 'null'
          format: date
      required:
      - next
      - results
    ReauthenticationRequest:
      type: object
      description: Either `password`, or `provider` with an `idToken` that has a fresh
        nonce.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        provider:
          enum:
          - apple
          - google
          type: string
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
    RecordingRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
        purpose:
          enum:
          - entry
          - answer
          type: string
          default: entry
      required:
      - audio
    Repeat:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        title:
          type: string
        isTitleHidden:
          type: boolean
        scoresByUtcHour:
          type: array
          items:
            type: number
            format: double
          readOnly: true
      required:
      - area
      - icon
      - isTitleHidden
      - minutes
      - scoresByUtcHour
      - tag
      - title
    RepeatList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Repeat'
      required:
      - results
    RequestSuggestion:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
        task:
          type: string
        phrase:
          type: string
          description: The imperative in "Could you ___?". Empty if the task has no
            such form.
        window:
          enum:
          - next_hour
          - today
          - tonight
          - tomorrow
          - weekend
          - none
          type: string
      required:
      - area
      - icon
      - minutes
      - phrase
      - tag
      - task
      - window
    RequestSuggestionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RequestSuggestion'
      required:
      - results
    ResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignupRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
        timezone:
          type: string
          minLength: 1
      required:
      - email
      - password
    Story:
      type: object
      properties:
        visibility:
          enum:
          - private
          - shared
          type: string
        id:
          type: string
          format: uuid
        weekKey:
          type: string
        status:
          enum:
          - pending
          - ready
          - failed
          type: string
        title:
          type: string
          description: Empty until the story is ready.
        text:
          type: string
          description: Empty until the story is ready.
        totalMinutes:
          type: integer
        entryCount:
          type: integer
      required:
      - entryCount
      - id
      - status
      - text
      - title
      - totalMinutes
      - visibility
      - weekKey
    StoryVisibilityRequest:
      type: object
      properties:
        visibility:
          enum:
          - private
          - shared
          type: string
      required:
      - visibility
    Suggestion:
      type: object
      properties:
        area:
          enum:
          - chores
          - parenting
          - errands
          - emotional
          - admin
          - other
          type: string
        tag:
          enum:
          - care
          - rhythm
          - presence
          type: string
        minutes:
          type: integer
        icon:
          enum:
          - dishes
          - cooking
          - laundry
          - cleaning
          - bathroom
          - bed
          - trash
          - garden
          - plants
          - repair
          - pet
          - car
          - groceries
          - shopping
          - parcel
          - baby
          - bath
          - bedtime
          - school
          - reading
          - play
          - health
          - call
          - message
          - support
          - gift
          - celebration
          - calendar
          - money
          - paperwork
          - research
          - travel
          - tech
          - snow
          - visit
          - home
          - other
          type: string
      required:
      - area
      - icon
      - minutes
      - tag
    SuggestionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - results
    SurpriseCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        fromUserId:
          type: string
          format: uuid
        content:
          type:
          - string
          - 'null'
          readOnly: true
          description: Null for both partners while sealed.
        design:
          enum:
          - sunset
          - starlight
          - garden
          - hearts
          - sailing
          - party
          type: string
        status:
          enum:
          - sealed
          - revealed
          type: string
        revealVotes:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
        revealedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - content
      - coupleId
      - createdAt
      - design
      - fromUserId
      - id
      - revealVotes
      - revealedAt
      - status
    SurpriseCardCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        content:
          type: string
          minLength: 1
          maxLength: 500
        design:
          enum:
          - sunset
          - starlight
          - garden
          - hearts
          - sailing
          - party
          type: string
          default: sunset
      required:
      - content
      - coupleId
      - id
    ThankYou:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        fromUserId:
          type: string
          format: uuid
        text:
          type: string
          description: Empty when it was sent without a note.
        entryId:
          type:
          - string
          - 'null'
          format: uuid
        entry:
          oneOf:
          - $ref: '#/components/schemas/Entry'
          - type: 'null'
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - createdAt
      - entry
      - entryId
      - fromUserId
      - id
      - text
    ThankYouCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coupleId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 140
        entryId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - coupleId
      - id
    ThankedEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the thank-you.
        entryId:
          type: string
          format: uuid
      required:
      - entryId
      - id
    ThankedEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThankedEntry'
      required:
      - results
    Timezone:
      type: object
      properties:
        name:
          type: string
        localTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - localTime
      - name
    TimezoneList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Timezone'
      required:
      - results
    TitlesRequest:
      type: object
      properties:
        titles:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 10
          minItems: 1
      required:
      - titles
    Todo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          type: string
        dueAt:
          type:
          - string
          - 'null'
          format: date-time
        remindAt:
          type:
          - string
          - 'null'
          format: date-time
        done:
          type: boolean
        completedAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
      - completedAt
      - createdAt
      - done
      - dueAt
      - id
      - remindAt
      - title
      - userId
    TodoCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueAt:
          type:
          - string
          - 'null'
          format: date-time
        remindAt:
          type:
          - string
          - 'null'
          format: date-time
        id:
          type: string
          format: uuid
      required:
      - id
      - title
    Transcription:
      type: object
      properties:
        text:
          type: string
          description: Empty when the recording has no speech.
      required:
      - text
    UnreadItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - feeling
          - help_request
          - pact_proposal
          - feeling_reply
          - thank_you
          - surprise_card
          - help_request_update
          - pact_update
          - pact_skip
          - story
          - answer
          - gratitude
          - moment
          type: string
        itemId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - itemId
      - kind
    UnreadItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnreadItem'
      required:
      - results
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        interests:
          type: array
          items:
            type: string
        city:
          type: string
        budget:
          enum:
          - low
          - medium
          - high
          type: string
        timezone:
          type: string
        quietStart:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        quietEnd:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        reminderTone:
          enum:
          - gentle
          - direct
          type: string
        eveningReminderEnabled:
          type: boolean
        balanceChipStyle:
          enum:
          - percentages
          - words
          type: string
        email:
          type: string
        hasPassword:
          type: boolean
        coupleId:
          type:
          - string
          - 'null'
          format: uuid
        couple:
          oneOf:
          - $ref: '#/components/schemas/Couple'
          - type: 'null'
        partner:
          oneOf:
          - $ref: '#/components/schemas/Partner'
          - type: 'null'
      required:
      - balanceChipStyle
      - budget
      - city
      - couple
      - coupleId
      - displayName
      - email
      - eveningReminderEnabled
      - hasPassword
      - id
      - interests
      - partner
      - quietEnd
      - quietStart
      - reminderTone
      - timezone
    WeekBalance:
      type: object
      description: Every member, tag and area is present, with 0 where nothing was
        logged.
      properties:
        weekKey:
          type: string
        minutesByUser:
          type: object
          additionalProperties:
            type: integer
        imbalanceFlag:
          type: boolean
        heavierUserId:
          type:
          - string
          - 'null'
          format: uuid
        minutesByTag:
          type: object
          additionalProperties:
            type: object
            additionalProperties:
              type: integer
        minutesByArea:
          type: object
          additionalProperties:
            type: object
            additionalProperties:
              type: integer
      required:
      - heavierUserId
      - imbalanceFlag
      - minutesByArea
      - minutesByTag
      - minutesByUser
      - weekKey
    Error:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type:
                - string
                - 'null'
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
