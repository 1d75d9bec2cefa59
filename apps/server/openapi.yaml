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
  /posts/cards:
    get:
      operationId: listPostCards
      description: Return the current cards of posts that a phone has stored. A post
        that is gone is absent.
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
    ListingType:
      enum:
      - offer
      - request
      type: string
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
            $ref: '#/components/schemas/ScamWarnings'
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
    ReportReason:
      enum:
      - scam
      - spam
      - offensive
      - other
      type: string
    ReviewOutcome:
      enum:
      - restored
      - removal_confirmed
      type: string
    ScamWarnings:
      enum:
      - job_fee
      type: string
    UiLanguage:
      enum:
      - zh
      - en
      - es
      type: string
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
