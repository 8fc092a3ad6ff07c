package homebasis.records

private const val MAX_PROPERTIES = 1_000
private const val MAX_ROWS = 500_000
private const val MAX_DOCUMENT_GIGABYTES = 50
private const val MAX_DOCUMENT_BYTES = MAX_DOCUMENT_GIGABYTES * 1024L * 1024 * 1024

private val PROPERTY_QUOTA_ERROR = FieldError("id", "This account has as many properties as the server allows.")
private val ROW_QUOTA_ERROR =
    FieldError("id", "This account has as many records as the server allows. Delete a property forever to make room.")
private val STORAGE_QUOTA_ERROR =
    FieldError("sizeBytes", "This account has used its $MAX_DOCUMENT_GIGABYTES GB. Delete documents to make room.")

/** An account's usage of its quotas, or a change in that usage. */
data class Usage(val propertyCount: Int = 0, val rowCount: Long = 0, val documentBytes: Long = 0) {
    operator fun plus(other: Usage): Usage =
        Usage(propertyCount + other.propertyCount, rowCount + other.rowCount, documentBytes + other.documentBytes)

    /** Only an increase can be refused, so an account at its quota can still edit and delete. */
    fun checkQuota(delta: Usage): FieldError? = when {
        delta.propertyCount > 0 && propertyCount + delta.propertyCount > MAX_PROPERTIES -> PROPERTY_QUOTA_ERROR
        delta.rowCount > 0 && rowCount + delta.rowCount > MAX_ROWS -> ROW_QUOTA_ERROR
        delta.documentBytes > 0 && documentBytes + delta.documentBytes > MAX_DOCUMENT_BYTES -> STORAGE_QUOTA_ERROR
        else -> null
    }
}
