openapi: 3.0.3
info:
  title: Oriste API
  version: 0.1.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: accountPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /account/onboarding:
    post:
      operationId: accountOnboardingCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /appointments:
    get:
      operationId: appointmentsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAppointmentList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: appointmentsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /appointments/{id}:
    get:
      operationId: appointmentsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: appointmentsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAppointmentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: appointmentsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /calls:
    get:
      operationId: callsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: callsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutgoingCallRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /calls/{id}:
    get:
      operationId: callsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /calls/{id}/answer:
    post:
      operationId: callsAnswerCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /calls/{id}/decline:
    post:
      operationId: callsDeclineCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /calls/{id}/recording:
    get:
      operationId: callsRecordingRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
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
        '206':
          content:
            audio/mp4:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /calls/{id}/summary/retry:
    post:
      operationId: callsSummaryRetryCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /calls/{id}/transcript:
    get:
      operationId: callsTranscriptRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /clients:
    get:
      operationId: clientsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClientList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: clientsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /clients/{id}:
    get:
      operationId: clientsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: clientsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pulledVersion
        schema:
          type: integer
          minimum: 0
        description: The caller's sync version. A later merge into the client refuses
          the write with 409 client_merged.
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClientRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: clientsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /clients/{id}/reply-suggestion:
    post:
      operationId: clientsReplySuggestionCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplySuggestion'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /clients/batch:
    post:
      operationId: clientsBatchCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices:
    get:
      operationId: devicesList
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices/{id}:
    delete:
      operationId: devicesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices/current:
    patch:
      operationId: devicesCurrentPartialUpdate
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceTokensRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /exports/{collection}:
    get:
      operationId: exportsRetrieve
      parameters:
      - in: path
        name: collection
        schema:
          type: string
          enum:
          - appointments
          - clients
          - quotes
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /messages:
    get:
      operationId: messagesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: messagesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /messages/{id}:
    get:
      operationId: messagesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /messages/{id}/resend:
    post:
      operationId: messagesResendCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /notes:
    get:
      operationId: notesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: notesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /notes/{noteId}/photos/{photoId}:
    get:
      operationId: notesPhotosRetrieve
      parameters:
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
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
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    put:
      operationId: notesPhotosUpdate
      parameters:
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NotePhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notes/{noteId}/photos/{photoId}/thumbnail:
    get:
      operationId: notesPhotosThumbnailRetrieve
      parameters:
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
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
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notes/{id}:
    get:
      operationId: notesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: notesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNoteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: notesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /quotes:
    get:
      operationId: quotesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - quotes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQuoteList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: quotesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /quotes/{id}:
    get:
      operationId: quotesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: quotesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedQuoteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: quotesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /quotes/{id}/decision:
    post:
      operationId: quotesDecisionCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordDecisionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /quotes/{id}/send:
    post:
      operationId: quotesSendCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendQuoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /reports/weekly:
    get:
      operationId: reportsWeeklyRetrieve
      parameters:
      - in: query
        name: week
        schema:
          type: string
          format: date
        description: Any day of the week.
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyReport'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /request-photos/{id}:
    get:
      operationId: requestPhotosRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - request-photos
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
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /request-photos/{id}/thumbnail:
    get:
      operationId: requestPhotosThumbnailRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - request-photos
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
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /requests:
    get:
      operationId: requestsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRequestLinkList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: requestsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRequestLinkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /requests/{id}:
    get:
      operationId: requestsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /requests/{token}/photos:
    post:
      operationId: requestsPhotosCreate
      description: A refused photo is named as `photos.<index>` in a 400 response;
        the other photos are stored.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - requests
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /scheduled-messages:
    get:
      operationId: scheduledMessagesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - scheduled-messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScheduledMessageList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: scheduledMessagesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - scheduled-messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduledMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduledMessage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /scheduled-messages/{id}:
    get:
      operationId: scheduledMessagesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scheduled-messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduledMessage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: scheduledMessagesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scheduled-messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedScheduledMessageRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduledMessage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /scheduled-messages/{id}/cancel:
    post:
      operationId: scheduledMessagesCancelCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scheduled-messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduledMessage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /sip-credentials:
    post:
      operationId: sipCredentialsCreate
      tags:
      - sip-credentials
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SipCredentials'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /subscription:
    get:
      operationId: subscriptionRetrieve
      tags:
      - subscription
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /subscription/orders:
    post:
      operationId: subscriptionOrdersCreate
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /sync:
    get:
      operationId: syncRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            pattern: ^[0-9a-f]{32}\.[0-9]{1,18}$
          - type: string
            maxLength: 0
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /tasks:
    get:
      operationId: tasksList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: tasksCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /tasks/{id}:
    get:
      operationId: tasksRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: tasksPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: tasksDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates:
    get:
      operationId: templatesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTemplateList'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: templatesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /templates/{id}:
    get:
      operationId: templatesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: templatesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTemplateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: templatesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        isOnboarded:
          type: boolean
          readOnly: true
        businessName:
          type: string
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        businessNumber:
          type: string
          nullable: true
          readOnly: true
        timezone:
          type: string
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHours'
        closedOnHolidays:
          type: boolean
        holidays:
          type: array
          items:
            type: string
            format: date
          readOnly: true
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          maxLength: 500
        recordAnnouncement:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - businessName
      - businessNumber
      - closedOnHolidays
      - createdAt
      - defaultVatRateBps
      - email
      - holidays
      - id
      - isOnboarded
      - language
      - missedCallReply
      - outOfHoursReply
      - recordAnnouncement
      - timeOffReply
      - timeOffUntil
      - timezone
      - trade
      - vatNumber
      - workingHours
    AccountRequest:
      type: object
      properties:
        businessName:
          type: string
          minLength: 1
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHoursRequest'
        closedOnHolidays:
          type: boolean
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          minLength: 1
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          minLength: 1
          maxLength: 500
        recordAnnouncement:
          type: boolean
      required:
      - businessName
      - trade
    ActivityKindEnum:
      enum:
      - incoming_call
      - outgoing_call
      - missed_call
      - unanswered_call
      - call_summary
      - incoming_message
      - outgoing_message
      - failed_message
      - scheduled_message
      - appointment
      - quote_sent
      - quote_viewed
      - quote_accepted
      - quote_declined
      - quote_expired
      - photo_request
      - details_request
      - photos_received
      - details_received
      - note
      type: string
    AnsweredDetails:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        email:
          type: string
      required:
      - address
      - email
      - name
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 480
          minimum: 15
        address:
          type: string
          maxLength: 300
        note:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/AppointmentStatusEnum'
        reminderOffsetMin:
          nullable: true
          minimum: 0
          maximum: 32767
          oneOf:
          - $ref: '#/components/schemas/ReminderOffsetEnum'
          - $ref: '#/components/schemas/NullEnum'
        reminderRefusal:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ReminderRefusalEnum'
          - $ref: '#/components/schemas/NullEnum'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - clientId
      - createdAt
      - durationMin
      - id
      - note
      - reminderOffsetMin
      - reminderRefusal
      - startAt
      - status
    AppointmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 480
          minimum: 15
        address:
          type: string
          maxLength: 300
        note:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/AppointmentStatusEnum'
        reminderOffsetMin:
          nullable: true
          minimum: 0
          maximum: 32767
          oneOf:
          - $ref: '#/components/schemas/ReminderOffsetEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - clientId
      - durationMin
      - startAt
    AppointmentStatusEnum:
      enum:
      - scheduled
      - done
      - cancelled
      type: string
    AutomaticReplyOutcomeEnum:
      enum:
      - sent
      - already_sent
      - no_mobile
      - country_not_allowed
      - daily_cap_reached
      - message_too_long
      - no_business_number
      type: string
    BlankEnum:
      enum:
      - ''
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        direction:
          $ref: '#/components/schemas/CallDirectionEnum'
        fromNumber:
          type: string
          maxLength: 20
        toNumber:
          type: string
          maxLength: 20
        deviceId:
          type: string
          format: uuid
          nullable: true
        phase:
          $ref: '#/components/schemas/CallPhaseEnum'
        status:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CallStatusEnum'
          - $ref: '#/components/schemas/NullEnum'
        endReason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/EndReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
        durationSec:
          type: integer
          maximum: 2147483647
          minimum: 0
        automaticReply:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/AutomaticReplyOutcomeEnum'
          - $ref: '#/components/schemas/NullEnum'
        hasRecording:
          type: boolean
          readOnly: true
        waveform:
          type: array
          items:
            type: integer
            maximum: 32767
            minimum: 0
        hasTranscript:
          type: boolean
        summary:
          type: string
        nextSteps:
          type: array
          items:
            type: string
            title: Next steps
        summaryState:
          $ref: '#/components/schemas/SummaryStateEnum'
        summaryRetryCount:
          type: integer
          maximum: 32767
          minimum: 0
        suggestedName:
          type: string
        suggestedAddress:
          type: string
        suggestedVisitAt:
          type: string
          format: date-time
          nullable: true
        suggestedQuoteDescription:
          type: string
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - answeredAt
      - automaticReply
      - clientId
      - createdAt
      - deviceId
      - direction
      - durationSec
      - endReason
      - endedAt
      - fromNumber
      - hasRecording
      - hasTranscript
      - id
      - nextSteps
      - phase
      - startedAt
      - status
      - suggestedAddress
      - suggestedName
      - suggestedQuoteDescription
      - suggestedVisitAt
      - summary
      - summaryRetryCount
      - summaryState
      - toNumber
      - waveform
    CallDirectionEnum:
      enum:
      - in
      - out
      type: string
    CallPhaseEnum:
      enum:
      - ringing
      - connecting
      - active
      - ended
      type: string
    CallStatusEnum:
      enum:
      - answered
      - missed
      - failed
      type: string
    Client:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        salutation:
          type: string
          maxLength: 120
        phones:
          type: array
          items:
            type: string
          maxItems: 3
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 5000
        isBlocked:
          type: boolean
        messageDraft:
          type: string
          maxLength: 5000
        readCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        unreadCount:
          type: integer
          readOnly: true
        hasMissedCall:
          type: boolean
          readOnly: true
        previewKind:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ActivityKindEnum'
          - $ref: '#/components/schemas/BlankEnum'
        isHiddenNumber:
          type: boolean
          readOnly: true
        lastUsedMobile:
          type: string
          readOnly: true
        incomingCount:
          type: integer
          readOnly: true
        lastActivityAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        previewItemId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        previewText:
          type: string
          readOnly: true
        previewAmountCents:
          type: integer
          readOnly: true
          nullable: true
        previewCount:
          type: integer
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - createdAt
      - email
      - hasMissedCall
      - id
      - incomingCount
      - isBlocked
      - isHiddenNumber
      - lastActivityAt
      - lastUsedMobile
      - messageDraft
      - name
      - notes
      - phones
      - previewAmountCents
      - previewCount
      - previewItemId
      - previewKind
      - previewText
      - readCount
      - salutation
      - unreadCount
    ClientBatchRequest:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ClientBatchRowRequest'
          maxItems: 200
          minItems: 1
      required:
      - rows
    ClientBatchRowRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        salutation:
          type: string
          maxLength: 120
        phones:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 3
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 5000
        isBlocked:
          type: boolean
        messageDraft:
          type: string
          maxLength: 5000
        readCount:
          type: integer
          maximum: 2147483647
          minimum: 0
    ClientRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        salutation:
          type: string
          maxLength: 120
        phones:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 3
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 5000
        isBlocked:
          type: boolean
        messageDraft:
          type: string
          maxLength: 5000
        readCount:
          type: integer
          maximum: 2147483647
          minimum: 0
    DayCounts:
      type: object
      properties:
        date:
          type: string
          format: date
        callCount:
          type: integer
        missedCallCount:
          type: integer
      required:
      - callCount
      - date
      - missedCallCount
    DetailsFieldEnum:
      enum:
      - name
      - address
      - email
      type: string
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        platform:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlatformEnum'
          - $ref: '#/components/schemas/NullEnum'
        lastSeenAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastSeenAt
      - name
      - platform
    EndReasonEnum:
      enum:
      - completed
      - no_answer
      - busy
      - declined
      - cancelled
      - unavailable
      - failed
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorEnvelope:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    Event:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/EventTypeEnum'
        version:
          type: integer
        recordId:
          type: string
          format: uuid
          nullable: true
        clientId:
          type: string
          format: uuid
          nullable: true
      required:
      - clientId
      - recordId
      - type
      - version
    EventTypeEnum:
      enum:
      - call.incoming
      - call.missed
      - call.summary
      - message.received
      - message.status
      - quote.status
      - request.answered
      - sync.changed
      type: string
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    LanguageEnum:
      enum:
      - el
      - en
      type: string
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
        channel:
          allOf:
          - $ref: '#/components/schemas/MessageChannelEnum'
          default: sms
        body:
          type: string
          maxLength: 5000
        direction:
          allOf:
          - $ref: '#/components/schemas/MessageDirectionEnum'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/MessageKindEnum'
          readOnly: true
        phone:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/MessageStatusEnum'
          readOnly: true
        failureReason:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/SmsFailureReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - channel
      - clientId
      - createdAt
      - direction
      - failureReason
      - id
      - kind
      - phone
      - sentAt
      - status
    MessageChannelEnum:
      enum:
      - sms
      - viber_share
      type: string
    MessageDirectionEnum:
      enum:
      - in
      - out
      type: string
    MessageKindEnum:
      enum:
      - manual
      - automatic_reply
      - scheduled
      - quote
      - request
      type: string
    MessageRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        channel:
          allOf:
          - $ref: '#/components/schemas/MessageChannelEnum'
          default: sms
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
      - clientId
    MessageStatusEnum:
      enum:
      - queued
      - sent
      - delivered
      - failed
      type: string
    NewRequestLinkRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/RequestKindEnum'
        message:
          type: string
          minLength: 1
          maxLength: 500
        channel:
          allOf:
          - $ref: '#/components/schemas/MessageChannelEnum'
          default: sms
      required:
      - clientId
      - kind
      - message
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 5000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        removedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        createdAt:
          type: string
          format: date-time
      required:
      - clientId
      - createdAt
      - id
      - photoIds
      - removedPhotoIds
      - text
    NotePhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    NoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 5000
        removedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        createdAt:
          type: string
          format: date-time
      required:
      - clientId
    NullEnum:
      enum:
      - null
    Order:
      type: object
      properties:
        planId:
          $ref: '#/components/schemas/PlanEnum'
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatusEnum'
          readOnly: true
      required:
      - planId
      - status
    OrderRequest:
      type: object
      properties:
        planId:
          $ref: '#/components/schemas/PlanEnum'
      required:
      - planId
    OrderStatusEnum:
      enum:
      - pending
      - confirmed
      - refused
      type: string
    OutgoingCallRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        toNumber:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - toNumber
    PaginatedAppointmentList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
    PaginatedCallList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
    PaginatedClientList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Client'
    PaginatedMessageList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
    PaginatedNoteList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
    PaginatedQuoteList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
    PaginatedRequestLinkList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/RequestLink'
    PaginatedScheduledMessageList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScheduledMessage'
    PaginatedTaskList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
    PaginatedTemplateList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Template'
    PatchedAccountRequest:
      type: object
      properties:
        businessName:
          type: string
          minLength: 1
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHoursRequest'
        closedOnHolidays:
          type: boolean
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          minLength: 1
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          minLength: 1
          maxLength: 500
        recordAnnouncement:
          type: boolean
    PatchedAppointmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 480
          minimum: 15
        address:
          type: string
          maxLength: 300
        note:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/AppointmentStatusEnum'
        reminderOffsetMin:
          nullable: true
          minimum: 0
          maximum: 32767
          oneOf:
          - $ref: '#/components/schemas/ReminderOffsetEnum'
          - $ref: '#/components/schemas/NullEnum'
    PatchedClientRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        salutation:
          type: string
          maxLength: 120
        phones:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 3
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 5000
        isBlocked:
          type: boolean
        messageDraft:
          type: string
          maxLength: 5000
        readCount:
          type: integer
          maximum: 2147483647
          minimum: 0
    PatchedDeviceTokensRequest:
      type: object
      properties:
        platform:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlatformEnum'
          - $ref: '#/components/schemas/NullEnum'
        pushToken:
          type: string
          maxLength: 1024
        voipToken:
          type: string
          maxLength: 1024
    PatchedNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 5000
        removedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        createdAt:
          type: string
          format: date-time
    PatchedQuoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        revisionOfId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLineRequest'
        validDays:
          type: integer
          maximum: 365
          minimum: 1
        notes:
          type: string
          maxLength: 2000
    PatchedScheduledMessageRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
        sendAt:
          type: string
          format: date-time
        isServiceReminder:
          type: boolean
    PatchedTaskRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
          nullable: true
        kind:
          $ref: '#/components/schemas/TaskKindEnum'
        title:
          type: string
          maxLength: 500
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        sourceCallId:
          type: string
          format: uuid
          nullable: true
        stepIndex:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
    PatchedTemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        body:
          type: string
          minLength: 1
    PhotoUploadRequest:
      type: object
      properties:
        photos:
          type: array
          items:
            type: string
            format: binary
          maxItems: 5
          minItems: 1
      required:
      - photos
    Plan:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/PlanEnum'
        priceCents:
          type: integer
        monthCount:
          type: integer
      required:
      - id
      - monthCount
      - priceCents
    PlanEnum:
      enum:
      - monthly
      - yearly
      type: string
    PlatformEnum:
      enum:
      - ios
      - android
      type: string
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        revisionOfId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
        validDays:
          type: integer
          maximum: 365
          minimum: 1
        notes:
          type: string
          maxLength: 2000
        publicUrl:
          type: string
          readOnly: true
        number:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/QuoteStatusEnum'
          readOnly: true
        isSuperseded:
          type: boolean
          readOnly: true
        netTotalCents:
          type: integer
          readOnly: true
        vatTotalCents:
          type: integer
          readOnly: true
        grossTotalCents:
          type: integer
          readOnly: true
        publicToken:
          type: string
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        viewedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - clientId
      - createdAt
      - decidedAt
      - expiresAt
      - grossTotalCents
      - id
      - isSuperseded
      - lines
      - netTotalCents
      - notes
      - number
      - publicToken
      - publicUrl
      - revisionOfId
      - sentAt
      - status
      - validDays
      - vatTotalCents
      - viewedAt
    QuoteDecisionEnum:
      enum:
      - accepted
      - declined
      type: string
    QuoteLine:
      type: object
      properties:
        description:
          type: string
          maxLength: 300
        quantityMilli:
          type: integer
          maximum: 10000000
          minimum: 1
        unitPriceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        vatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
      required:
      - description
      - quantityMilli
      - unitPriceCents
      - vatRateBps
    QuoteLineRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 300
        quantityMilli:
          type: integer
          maximum: 10000000
          minimum: 1
        unitPriceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        vatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
      required:
      - description
      - quantityMilli
      - unitPriceCents
      - vatRateBps
    QuoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        revisionOfId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLineRequest'
        validDays:
          type: integer
          maximum: 365
          minimum: 1
        notes:
          type: string
          maxLength: 2000
      required:
      - clientId
      - lines
    QuoteStatusEnum:
      enum:
      - draft
      - sent
      - viewed
      - accepted
      - declined
      - expired
      type: string
    RecordDecisionRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/QuoteDecisionEnum'
      required:
      - status
    ReminderOffsetEnum:
      enum:
      - 60
      - 1440
      type: integer
    ReminderRefusalEnum:
      enum:
      - too_late
      - too_far
      - no_mobile
      - country_not_allowed
      type: string
    ReplySuggestion:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    RequestKindEnum:
      enum:
      - photo
      - details
      type: string
    RequestLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/RequestKindEnum'
        message:
          type: string
          maxLength: 500
        publicUrl:
          type: string
          readOnly: true
        photoPaths:
          type: array
          items:
            type: string
          readOnly: true
        answeredData:
          allOf:
          - $ref: '#/components/schemas/AnsweredDetails'
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatusEnum'
          readOnly: true
        publicToken:
          type: string
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        appliedFields:
          type: array
          items:
            allOf:
            - $ref: '#/components/schemas/DetailsFieldEnum'
            title: Applied fields
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - answeredAt
      - answeredData
      - appliedFields
      - clientId
      - createdAt
      - expiresAt
      - id
      - kind
      - message
      - photoPaths
      - publicToken
      - publicUrl
      - status
    RequestStatusEnum:
      enum:
      - open
      - answered
      - expired
      type: string
    ScheduledMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          format: uuid
        body:
          type: string
        sendAt:
          type: string
          format: date-time
        isServiceReminder:
          type: boolean
        messageId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/ScheduledMessageStatusEnum'
          readOnly: true
        failureReason:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/SmsFailureReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
        appointmentId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - appointmentId
      - body
      - clientId
      - createdAt
      - failureReason
      - id
      - isServiceReminder
      - messageId
      - sendAt
      - status
    ScheduledMessageRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
        sendAt:
          type: string
          format: date-time
        isServiceReminder:
          type: boolean
      required:
      - body
      - clientId
      - sendAt
    ScheduledMessageStatusEnum:
      enum:
      - pending
      - sent
      - failed
      - cancelled
      type: string
    SendQuoteRequest:
      type: object
      properties:
        channel:
          $ref: '#/components/schemas/MessageChannelEnum'
        message:
          type: string
          minLength: 1
          description: The link is appended to it.
          maxLength: 500
      required:
      - channel
      - message
    Session:
      type: object
      properties:
        token:
          type: string
        deviceId:
          type: string
          format: uuid
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - deviceId
      - token
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: el
      required:
      - email
    SipCredentials:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        webSocketUrl:
          type: string
        uri:
          type: string
        username:
          type: string
        password:
          type: string
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - deviceId
      - iceServers
      - password
      - uri
      - username
      - webSocketUrl
    SmsFailureReasonEnum:
      enum:
      - no_mobile
      - country_not_allowed
      - daily_cap_reached
      - message_too_long
      - no_business_number
      - refused
      - undeliverable
      - outcome_unknown
      - expired
      - overdue
      type: string
    SpeakerEnum:
      enum:
      - client
      - technician
      type: string
    Subscription:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/SubscriptionStatusEnum'
        planId:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlanEnum'
          - $ref: '#/components/schemas/NullEnum'
        expiresAt:
          type: string
          format: date-time
        order:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
        plans:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        paymentInstructions:
          type: string
      required:
      - expiresAt
      - order
      - paymentInstructions
      - planId
      - plans
      - status
    SubscriptionStatusEnum:
      enum:
      - trial
      - active
      - expired
      type: string
    SummaryStateEnum:
      enum:
      - none
      - pending
      - done
      - failed
      type: string
    SyncPage:
      type: object
      properties:
        cursor:
          type: string
        version:
          type: integer
        latestVersion:
          type: integer
        hasMore:
          type: boolean
        reset:
          type: boolean
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/Account'
        clients:
          type: array
          items:
            $ref: '#/components/schemas/Client'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        scheduledMessages:
          type: array
          items:
            $ref: '#/components/schemas/ScheduledMessage'
        calls:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
        requests:
          type: array
          items:
            $ref: '#/components/schemas/RequestLink'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
      required:
      - accounts
      - appointments
      - calls
      - clients
      - cursor
      - hasMore
      - latestVersion
      - messages
      - notes
      - quotes
      - requests
      - reset
      - scheduledMessages
      - tasks
      - templates
      - tombstones
      - version
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
          nullable: true
        kind:
          $ref: '#/components/schemas/TaskKindEnum'
        title:
          type: string
          maxLength: 500
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        sourceCallId:
          type: string
          format: uuid
          nullable: true
        stepIndex:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        sourceQuoteId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        missedCount:
          type: integer
          readOnly: true
        lastMissedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        messageDraft:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - clientId
      - completedAt
      - createdAt
      - done
      - dueAt
      - id
      - kind
      - lastMissedAt
      - messageDraft
      - missedCount
      - sourceCallId
      - sourceQuoteId
      - stepIndex
      - title
    TaskKindEnum:
      enum:
      - callback
      - next_step
      - manual
      - follow_up
      type: string
    TaskRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
          nullable: true
        kind:
          $ref: '#/components/schemas/TaskKindEnum'
        title:
          type: string
          maxLength: 500
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        sourceCallId:
          type: string
          format: uuid
          nullable: true
        stepIndex:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 60
        body:
          type: string
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - id
      - title
    TemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        body:
          type: string
          minLength: 1
      required:
      - body
      - title
    Tombstone:
      type: object
      properties:
        collection:
          type: string
        id:
          type: string
          format: uuid
        mergedInto:
          type: string
          format: uuid
          nullable: true
      required:
      - collection
      - id
      - mergedInto
    TradeEnum:
      enum:
      - plumber
      - electrician
      - refrigeration
      - other
      type: string
    Transcript:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptLine'
      required:
      - lines
    TranscriptLine:
      type: object
      properties:
        speaker:
          $ref: '#/components/schemas/SpeakerEnum'
        startSec:
          type: number
          format: double
        text:
          type: string
      required:
      - speaker
      - startSec
      - text
    VerificationRequest:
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
        deviceName:
          type: string
          default: ''
          maxLength: 100
        platform:
          $ref: '#/components/schemas/PlatformEnum'
      required:
      - code
      - email
    WeekTotals:
      type: object
      properties:
        callCount:
          type: integer
        missedCallCount:
          type: integer
        callbackCount:
          type: integer
        newClientCount:
          type: integer
        appointmentCount:
          type: integer
        sentQuoteCount:
          type: integer
        acceptedQuoteCount:
          type: integer
        acceptedGrossCents:
          type: integer
      required:
      - acceptedGrossCents
      - acceptedQuoteCount
      - appointmentCount
      - callCount
      - callbackCount
      - missedCallCount
      - newClientCount
      - sentQuoteCount
    WeeklyReport:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayCounts'
        totals:
          $ref: '#/components/schemas/WeekTotals'
        previousTotals:
          $ref: '#/components/schemas/WeekTotals'
      required:
      - days
      - previousTotals
      - totals
      - weekStart
    WorkingHours:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
        open:
          type: boolean
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondStart:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondEnd:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - open
      - secondEnd
      - secondStart
      - start
      - weekday
    WorkingHoursRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
        open:
          type: boolean
        start:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondStart:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondEnd:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - open
      - start
      - weekday
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
