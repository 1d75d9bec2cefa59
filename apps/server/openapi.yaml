openapi: 3.0.3
info:
  title: Qiaolin API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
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
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/blocks:
    get:
      operationId: listBlockedUsers
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 1
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUserPage'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/blocks/{user_id}:
    put:
      operationId: blockUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/posts:
    get:
      operationId: listOwnPosts
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 1
      - in: query
        name: status
        schema:
          enum:
          - active
          - closed
          type: string
          default: active
          minLength: 1
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostLifecyclePage'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/unread-answers:
    get:
      operationId: listUnreadAnswerCounts
      description: Return a count for each of the caller's posts that has unread answers.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnreadAnswerCount'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /answers/{answer_id}:
    delete:
      operationId: deleteAnswer
      parameters:
      - in: path
        name: answer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - answers
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /answers/{answer_id}/report:
    post:
      operationId: reportAnswer
      parameters:
      - in: path
        name: answer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - answers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assistant:
    post:
      operationId: sendAssistantMessage
      description: Turn a message into an intent. The call itself never writes a post.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantResponse'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assistant/report:
    post:
      operationId: reportAssistantReply
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantReplyReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/apple:
    post:
      operationId: signInWithApple
      description: Exchange Apple's identity token for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleCredentialRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/code:
    post:
      operationId: sendSignInCode
      description: Mail a one-time code. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRecipientRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/code/verify:
    post:
      operationId: signInWithCode
      description: Exchange a mailed code for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeCredentialRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/google:
    post:
      operationId: signInWithGoogle
      description: Exchange Google's ID token for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdTokenCredentialRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/session:
    delete:
      operationId: deleteSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cities:
    get:
      operationId: listCities
      tags:
      - cities
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media:
    post:
      operationId: uploadPhoto
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts:
    get:
      operationId: listPosts
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - job
          - rental
          - item
          - help
          type: string
          minLength: 1
      - in: query
        name: cityId
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: createdAfter
        schema:
          type: string
          format: date-time
      - in: query
        name: district
        schema:
          type: string
          minLength: 1
      - in: query
        name: employment
        schema:
          enum:
          - fulltime
          - parttime
          type: string
          minLength: 1
      - in: query
        name: includesLodging
        schema:
          type: boolean
        description: If true, keeps only the jobs that include lodging.
      - in: query
        name: itemCategory
        schema:
          enum:
          - furniture
          - electronics
          - baby
          - clothing
          - vehicle
          - other
          type: string
          minLength: 1
      - in: query
        name: jobType
        schema:
          enum:
          - restaurant
          - warehouse
          - cleaning
          - renovation
          - nanny
          - retail
          - beauty
          - driver
          - other
          type: string
          minLength: 1
      - in: query
        name: listingType
        schema:
          enum:
          - offer
          - request
          type: string
          minLength: 1
      - in: query
        name: maxPrice
        schema:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
      - in: query
        name: minPrice
        schema:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
      - in: query
        name: page
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 1
      - in: query
        name: priceUnit
        schema:
          enum:
          - hour
          - day
          - night
          - week
          - month
          type: string
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
      - in: query
        name: rentalType
        schema:
          enum:
          - whole
          - shared
          - shortterm
          type: string
          minLength: 1
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostCardPage'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPost
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: A repeated key returns the resource that its first request created.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updatePost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPostUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}/answers:
    get:
      operationId: listAnswers
      description: Return the answers of a help post, oldest first.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 1
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnswerPage'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAnswer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: A repeated key returns the resource that its first request created.
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}/answers/read:
    post:
      operationId: markThreadRead
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}/close:
    post:
      operationId: closePost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}/renew:
    post:
      operationId: renewPost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/{post_id}/report:
    post:
      operationId: reportPost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /posts/cards:
    get:
      operationId: listPostCards
      description: Return the current cards of `ids`. A post that the caller cannot
        open is absent.
      parameters:
      - in: query
        name: ids
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PostCard'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /translate/languages:
    get:
      operationId: listTranslationLanguages
      tags:
      - translate
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LanguageList'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /translate/speech:
    post:
      operationId: translateSpeech
      tags:
      - translate
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SpeechInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpeechTranslation'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /translate/text:
    post:
      operationId: translateText
      tags:
      - translate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TextInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TextTranslation'
          description: ''
        default:
          description: A refusal or failure, with its reason code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Account:
      type: object
      description: A user's own record, with the counts of their posts.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
        email:
          type: string
          format: email
          nullable: true
        uiLanguage:
          $ref: '#/components/schemas/UiLanguage'
        cityId:
          type: string
          nullable: true
        defaultPhone:
          type: string
          nullable: true
        defaultWhatsapp:
          type: string
          nullable: true
        defaultWechat:
          type: string
          nullable: true
        defaultEmail:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UserStatus'
        activePostCount:
          type: integer
          readOnly: true
        closedPostCount:
          type: integer
          readOnly: true
      required:
      - activePostCount
      - cityId
      - closedPostCount
      - createdAt
      - defaultEmail
      - defaultPhone
      - defaultWechat
      - defaultWhatsapp
      - displayName
      - email
      - id
      - status
      - uiLanguage
    Answer:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/PublicUser'
        body:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - authorId
      - body
      - createdAt
      - id
      - postId
    AnswerCreateRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - body
    AnswerPage:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Answer'
      required:
      - nextPage
      - results
    AppleCredentialRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          description: The value whose hexadecimal SHA-256 the app gave to Apple.
          maxLength: 256
        authorizationCode:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1024
      required:
      - idToken
      - nonce
    AssistantDraft:
      type: object
      description: A body for `POST /posts`, which accepts it once no field is missing.
      properties:
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
          maxLength: 60
          minLength: 4
        body:
          type: string
          maxLength: 2000
        cityId:
          type: string
        district:
          type: string
          nullable: true
        photos:
          type: array
          items:
            type: string
            maxLength: 64
          maxItems: 9
        contactPhone:
          type: string
          nullable: true
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWhatsapp:
          type: string
          nullable: true
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWechat:
          type: string
          nullable: true
          pattern: ^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$
        contactEmail:
          type: string
          format: email
          nullable: true
          maxLength: 254
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
      required:
      - category
      - cityId
      - title
    AssistantDraftRequest:
      type: object
      description: A body for `POST /posts`, which accepts it once no field is missing.
      properties:
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
          minLength: 4
          maxLength: 60
        body:
          type: string
          maxLength: 2000
        cityId:
          type: string
          minLength: 1
        district:
          type: string
          nullable: true
          minLength: 1
        photos:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 9
        contactPhone:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWhatsapp:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWechat:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$
        contactEmail:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
      required:
      - category
      - cityId
      - title
    AssistantFilters:
      type: object
      description: The query of `GET /posts` that lists every result of a search.
      properties:
        cityId:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        q:
          type: string
          maxLength: 100
        district:
          type: string
        listingType:
          $ref: '#/components/schemas/ListingType'
        jobType:
          $ref: '#/components/schemas/JobType'
        employment:
          $ref: '#/components/schemas/Employment'
        includesLodging:
          type: boolean
          description: If true, keeps only the jobs that include lodging.
        rentalType:
          $ref: '#/components/schemas/RentalType'
        itemCategory:
          $ref: '#/components/schemas/ItemCategory'
        minPrice:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        maxPrice:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        priceUnit:
          $ref: '#/components/schemas/PriceUnit'
        createdAfter:
          type: string
          format: date-time
      required:
      - cityId
    AssistantFiltersRequest:
      type: object
      description: The query of `GET /posts` that lists every result of a search.
      properties:
        cityId:
          type: string
          minLength: 1
        category:
          $ref: '#/components/schemas/Category'
        q:
          type: string
          maxLength: 100
        district:
          type: string
          minLength: 1
        listingType:
          $ref: '#/components/schemas/ListingType'
        jobType:
          $ref: '#/components/schemas/JobType'
        employment:
          $ref: '#/components/schemas/Employment'
        includesLodging:
          type: boolean
          description: If true, keeps only the jobs that include lodging.
        rentalType:
          $ref: '#/components/schemas/RentalType'
        itemCategory:
          $ref: '#/components/schemas/ItemCategory'
        minPrice:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        maxPrice:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        priceUnit:
          $ref: '#/components/schemas/PriceUnit'
        createdAfter:
          type: string
          format: date-time
      required:
      - cityId
    AssistantMessageRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        message:
          type: string
          minLength: 1
          maxLength: 2000
        history:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntryRequest'
          maxItems: 200
        cityId:
          type: string
          minLength: 1
        language:
          $ref: '#/components/schemas/UiLanguage'
      required:
      - cityId
      - language
      - message
    AssistantReplyReportRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
        message:
          type: string
          maxLength: 4000
        reply:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - message
      - reason
      - reply
    AssistantResponse:
      oneOf:
      - $ref: '#/components/schemas/SearchResponse'
      - $ref: '#/components/schemas/DraftPostResponse'
      - $ref: '#/components/schemas/ListMineResponse'
      - $ref: '#/components/schemas/ClosePostResponse'
      - $ref: '#/components/schemas/ReplyResponse'
      discriminator:
        propertyName: intent
        mapping:
          search: '#/components/schemas/SearchResponse'
          draftPost: '#/components/schemas/DraftPostResponse'
          listMine: '#/components/schemas/ListMineResponse'
          closePost: '#/components/schemas/ClosePostResponse'
          reply: '#/components/schemas/ReplyResponse'
    BlockedUser:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        blockedAt:
          type: string
          format: date-time
      required:
      - blockedAt
      - displayName
      - id
    BlockedUserPage:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedUser'
      required:
      - nextPage
      - results
    Category:
      enum:
      - job
      - rental
      - item
      - help
      type: string
    City:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        id:
          type: string
        nameZh:
          type: string
        nameEn:
          type: string
        nameEs:
          type: string
        countryCode:
          type: string
        currency:
          type: string
        timeZone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        aliases:
          type: array
          items:
            type: string
        districts:
          type: array
          items:
            $ref: '#/components/schemas/District'
      required:
      - aliases
      - countryCode
      - currency
      - districts
      - id
      - lat
      - lng
      - nameEn
      - nameEs
      - nameZh
      - timeZone
    ClosePostResponse:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        intent:
          $ref: '#/components/schemas/ClosePostResponseIntent'
        text:
          type: string
        post:
          $ref: '#/components/schemas/PostCard'
      required:
      - intent
      - post
      - text
    ClosePostResponseIntent:
      enum:
      - closePost
      type: string
    CodeCredentialRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    CodeRecipientRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/UiLanguage'
          default: zh
      required:
      - email
    Condition:
      enum:
      - new
      - likenew
      - used
      type: string
    District:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        name:
          type: string
        nameZh:
          type: string
        aliases:
          type: array
          items:
            type: string
      required:
      - aliases
      - name
      - nameZh
    DraftPostResponse:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        intent:
          $ref: '#/components/schemas/DraftPostResponseIntent'
        text:
          type: string
        draft:
          $ref: '#/components/schemas/AssistantDraft'
        isRevision:
          type: boolean
          description: Whether it replaces the previous draft.
        missingFields:
          type: array
          items:
            $ref: '#/components/schemas/MissingFields'
      required:
      - draft
      - intent
      - isRevision
      - missingFields
      - text
    DraftPostResponseIntent:
      enum:
      - draftPost
      type: string
    Employment:
      enum:
      - fulltime
      - parttime
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - validation_failed
      - contact_required
      - code_invalid
      - code_expired
      - identity_invalid
      - image_invalid
      - audio_invalid
      - audio_too_long
      - speech_not_detected
      - not_authenticated
      - permission_denied
      - account_suspended
      - not_found
      - method_not_allowed
      - active_post_limit
      - already_reported
      - post_removed
      - post_closed
      - payload_too_large
      - daily_post_limit
      - assistant_daily_limit
      - rate_limited
      - internal_error
      - assistant_unavailable
      - translation_unavailable
      - email_unavailable
      - service_unavailable
      type: string
    HistoryEntryIntent:
      enum:
      - search
      - draftPost
      - listMine
      - closePost
      - reply
      type: string
    HistoryEntryRequest:
      type: object
      description: An earlier message. An assistant entry repeats what its response
        held, except for cards.
      properties:
        role:
          $ref: '#/components/schemas/Role'
        text:
          type: string
          maxLength: 2000
        intent:
          $ref: '#/components/schemas/HistoryEntryIntent'
        filters:
          $ref: '#/components/schemas/AssistantFiltersRequest'
        draft:
          $ref: '#/components/schemas/AssistantDraftRequest'
        postId:
          type: string
          format: uuid
      required:
      - role
      - text
    IdTokenCredentialRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - idToken
    ItemCategory:
      enum:
      - furniture
      - electronics
      - baby
      - clothing
      - vehicle
      - other
      type: string
    JobType:
      enum:
      - restaurant
      - warehouse
      - cleaning
      - renovation
      - nanny
      - retail
      - beauty
      - driver
      - other
      type: string
    LanguageList:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        languages:
          type: array
          items:
            $ref: '#/components/schemas/TranslationLanguage'
      required:
      - languages
    ListMineResponse:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        intent:
          $ref: '#/components/schemas/ListMineResponseIntent'
        text:
          type: string
        posts:
          type: array
          items:
            $ref: '#/components/schemas/PostCard'
      required:
      - intent
      - posts
      - text
    ListMineResponseIntent:
      enum:
      - listMine
      type: string
    ListingType:
      enum:
      - offer
      - request
      type: string
    MissingFields:
      enum:
      - jobType
      - payUnit
      - rentalType
      - rent
      - itemCategory
      - price
      - contact
      type: string
    PatchedAccountUpdateRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 30
        uiLanguage:
          $ref: '#/components/schemas/UiLanguage'
        cityId:
          type: string
          minLength: 1
        defaultPhone:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        defaultWhatsapp:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        defaultWechat:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$
        defaultEmail:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
    PatchedPostUpdateRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
          minLength: 4
          maxLength: 60
        body:
          type: string
          maxLength: 2000
        cityId:
          type: string
          minLength: 1
        district:
          type: string
          nullable: true
          minLength: 1
        photos:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 9
        contactPhone:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWhatsapp:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWechat:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$
        contactEmail:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
    PayUnit:
      enum:
      - hour
      - day
      - week
      - month
      type: string
    Photo:
      type: object
      description: A photo key with its URLs.
      properties:
        key:
          type: string
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
      required:
      - key
      - thumbnailUrl
      - url
    PhotoUploadRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Post:
      type: object
      description: A whole post. Only its owner gets its review outcome, or its contacts
        after it ends.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
        cityId:
          type: string
        district:
          type: string
          nullable: true
        currency:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        status:
          $ref: '#/components/schemas/PostStatus'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        answerCount:
          type: integer
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        reviewOutcome:
          allOf:
          - $ref: '#/components/schemas/ReviewOutcome'
          nullable: true
        removalReason:
          allOf:
          - $ref: '#/components/schemas/ReportReason'
          nullable: true
        body:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        owner:
          $ref: '#/components/schemas/PublicUser'
        updatedAt:
          type: string
          format: date-time
        contactPhone:
          type: string
          nullable: true
        contactWhatsapp:
          type: string
          nullable: true
        contactWechat:
          type: string
          nullable: true
        contactEmail:
          type: string
          nullable: true
        shareUrl:
          type: string
          readOnly: true
        scamWarnings:
          type: array
          items:
            $ref: '#/components/schemas/ScamWarning'
          readOnly: true
      required:
      - answerCount
      - availableFrom
      - bedrooms
      - body
      - category
      - cityId
      - closedAt
      - condition
      - contactEmail
      - contactPhone
      - contactWechat
      - contactWhatsapp
      - createdAt
      - currency
      - district
      - employment
      - expiresAt
      - id
      - includesLodging
      - itemCategory
      - jobType
      - listingType
      - owner
      - ownerId
      - payAmount
      - payUnit
      - photos
      - price
      - removalReason
      - rent
      - rentUnit
      - rentalType
      - reviewOutcome
      - scamWarnings
      - shareUrl
      - status
      - thumbnailUrl
      - title
      - updatedAt
    PostCard:
      type: object
      description: A post as lists show it, without its body or contact details.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
        cityId:
          type: string
        district:
          type: string
          nullable: true
        currency:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        status:
          $ref: '#/components/schemas/PostStatus'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        answerCount:
          type: integer
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
      required:
      - answerCount
      - availableFrom
      - bedrooms
      - category
      - cityId
      - condition
      - createdAt
      - currency
      - district
      - employment
      - expiresAt
      - id
      - includesLodging
      - itemCategory
      - jobType
      - listingType
      - ownerId
      - payAmount
      - payUnit
      - price
      - rent
      - rentUnit
      - rentalType
      - status
      - thumbnailUrl
      - title
    PostCardPage:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PostCard'
      required:
      - nextPage
      - results
    PostCreateRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
          minLength: 4
          maxLength: 60
        body:
          type: string
          maxLength: 2000
        cityId:
          type: string
          minLength: 1
        district:
          type: string
          nullable: true
          minLength: 1
        photos:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 9
        contactPhone:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWhatsapp:
          type: string
          nullable: true
          minLength: 1
          pattern: ^\+[1-9][0-9]{7,14}$
        contactWechat:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[A-Za-z0-9_+][A-Za-z0-9_-]{4,31}$
        contactEmail:
          type: string
          format: email
          nullable: true
          minLength: 1
          maxLength: 254
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
      required:
      - category
      - cityId
      - title
    PostLifecycle:
      type: object
      description: A card with the facts that explain why a post is not active.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        listingType:
          $ref: '#/components/schemas/ListingType'
        title:
          type: string
        cityId:
          type: string
        district:
          type: string
          nullable: true
        currency:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        status:
          $ref: '#/components/schemas/PostStatus'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        answerCount:
          type: integer
        jobType:
          allOf:
          - $ref: '#/components/schemas/JobType'
          nullable: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          nullable: true
        payAmount:
          type: number
          format: double
          nullable: true
        payUnit:
          allOf:
          - $ref: '#/components/schemas/PayUnit'
          nullable: true
        includesLodging:
          type: boolean
          nullable: true
        rentalType:
          allOf:
          - $ref: '#/components/schemas/RentalType'
          nullable: true
        rent:
          type: number
          format: double
          nullable: true
        rentUnit:
          allOf:
          - $ref: '#/components/schemas/RentUnit'
          nullable: true
        bedrooms:
          type: integer
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        itemCategory:
          allOf:
          - $ref: '#/components/schemas/ItemCategory'
          nullable: true
        price:
          type: number
          format: double
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        reviewOutcome:
          allOf:
          - $ref: '#/components/schemas/ReviewOutcome'
          nullable: true
        removalReason:
          allOf:
          - $ref: '#/components/schemas/ReportReason'
          nullable: true
      required:
      - answerCount
      - availableFrom
      - bedrooms
      - category
      - cityId
      - closedAt
      - condition
      - createdAt
      - currency
      - district
      - employment
      - expiresAt
      - id
      - includesLodging
      - itemCategory
      - jobType
      - listingType
      - ownerId
      - payAmount
      - payUnit
      - price
      - removalReason
      - rent
      - rentUnit
      - rentalType
      - reviewOutcome
      - status
      - thumbnailUrl
      - title
    PostLifecyclePage:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        nextPage:
          type: integer
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PostLifecycle'
      required:
      - nextPage
      - results
    PostStatus:
      enum:
      - active
      - closed
      - removed
      type: string
    PriceUnit:
      enum:
      - hour
      - day
      - night
      - week
      - month
      type: string
    PublicUser:
      type: object
      description: What other people may know about a user.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - id
    RentUnit:
      enum:
      - night
      - week
      - month
      type: string
    RentalType:
      enum:
      - whole
      - shared
      - shortterm
      type: string
    ReplyResponse:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        intent:
          $ref: '#/components/schemas/ReplyResponseIntent'
        text:
          type: string
      required:
      - intent
      - text
    ReplyResponseIntent:
      enum:
      - reply
      type: string
    ReportReason:
      enum:
      - scam
      - spam
      - offensive
      - other
      type: string
    ReportRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
      required:
      - reason
    ReviewOutcome:
      enum:
      - restored
      - removal_confirmed
      type: string
    Role:
      enum:
      - user
      - assistant
      type: string
    ScamWarning:
      enum:
      - pay_before_viewing
      - job_fee
      - currency_exchange
      - paid_tasks
      - gift_cards
      - money_mule
      type: string
    SearchResponse:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        intent:
          $ref: '#/components/schemas/SearchResponseIntent'
        text:
          type: string
        filters:
          $ref: '#/components/schemas/AssistantFilters'
        posts:
          type: array
          items:
            $ref: '#/components/schemas/PostCard'
      required:
      - filters
      - intent
      - posts
      - text
    SearchResponseIntent:
      enum:
      - search
      type: string
    SignInResult:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
        isNewUser:
          type: boolean
      required:
      - isNewUser
      - token
      - user
    SpeechInputRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        audio:
          type: string
          format: binary
        from:
          $ref: '#/components/schemas/TranslationLanguage'
        to:
          $ref: '#/components/schemas/TranslationLanguage'
      required:
      - audio
      - from
      - to
    SpeechTranslation:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        transcript:
          type: string
        translation:
          type: string
      required:
      - transcript
      - translation
    TextInputRequest:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2500
        from:
          $ref: '#/components/schemas/TranslationLanguage'
        to:
          $ref: '#/components/schemas/TranslationLanguage'
      required:
      - from
      - text
      - to
    TextTranslation:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        text:
          type: string
      required:
      - text
    TranslationLanguage:
      type: string
      enum:
      - zh
      - zh-Hant
      - en
      - es
      - fr
      - it
      - pt
      - de
      - ja
      - ko
    UiLanguage:
      enum:
      - zh
      - en
      - es
      type: string
    UnreadAnswerCount:
      type: object
      description: Exposes snake_case fields as camelCase JSON. `validated_data` keeps
        snake_case keys.
      properties:
        postId:
          type: string
          format: uuid
        count:
          type: integer
      required:
      - count
      - postId
    User:
      type: object
      description: A user's own record.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
        email:
          type: string
          format: email
          nullable: true
        uiLanguage:
          $ref: '#/components/schemas/UiLanguage'
        cityId:
          type: string
          nullable: true
        defaultPhone:
          type: string
          nullable: true
        defaultWhatsapp:
          type: string
          nullable: true
        defaultWechat:
          type: string
          nullable: true
        defaultEmail:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UserStatus'
      required:
      - cityId
      - createdAt
      - defaultEmail
      - defaultPhone
      - defaultWechat
      - defaultWhatsapp
      - displayName
      - email
      - id
      - status
      - uiLanguage
    UserStatus:
      enum:
      - active
      - suspended
      - deleted
      type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
