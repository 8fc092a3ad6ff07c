package homebasis.records

private const val MAX_PROPERTIES = 1_000
private const val MAX_ROWS = 500_000
private const val MAX_DOCUMENT_GIGABYTES = 50

/** What an account holds, or what a change adds to it. */
data class Usage(val properties: Int = 0, val rows: Long = 0, val documentBytes: Long = 0) {
    operator fun plus(other: Usage): Usage =
        Usage(properties + other.properties, rows + other.rows, documentBytes + other.documentBytes)

    /** Only growth is refused, so a full account can still edit and delete. */
    fun faultInAdding(growth: Usage): Fault? = when {
        growth.properties > 0 && properties + growth.properties > MAX_PROPERTIES ->
            Fault("id", "This account has as many properties as the server allows.")

        growth.rows > 0 && rows + growth.rows > MAX_ROWS ->
            Fault("id", "This account has as many records as the server allows. Delete a property forever to make room.")

        growth.documentBytes > 0 && documentBytes + growth.documentBytes > MAX_DOCUMENT_GIGABYTES.toLong() shl 30 ->
            Fault("sizeBytes", "This account has used its $MAX_DOCUMENT_GIGABYTES GB. Delete documents to make room.")

        else -> null
    }
}
