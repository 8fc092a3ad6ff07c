package homebasis.http

import com.fasterxml.jackson.core.JsonFactory
import com.fasterxml.jackson.core.StreamReadConstraints
import com.fasterxml.jackson.databind.DeserializationFeature
import com.fasterxml.jackson.databind.ObjectMapper
import com.fasterxml.jackson.databind.node.ObjectNode
import java.io.IOException
import java.io.InputStream
import java.util.UUID

private val UUID_PATTERN = Regex("[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

/** The constraints bound the memory of a parsed body. The app's largest batch is below both. */
val json: ObjectMapper = ObjectMapper(
    JsonFactory.builder()
        .streamReadConstraints(StreamReadConstraints.builder().maxNestingDepth(32).maxTokenCount(400_000).build())
        .build(),
).enable(DeserializationFeature.FAIL_ON_TRAILING_TOKENS)

fun ByteArray?.toJsonObject(): ObjectNode = (this ?: ByteArray(0)).inputStream().readJsonObject()

fun InputStream.readJsonObject(): ObjectNode {
    val tree = try {
        json.readTree(this)
    } catch (exception: IOException) {
        null
    }
    return tree as? ObjectNode ?: throw InvalidFieldException("body", "The request's body must be a JSON object.")
}

fun ObjectNode.requireText(field: String): String =
    path(field).textValue() ?: throw InvalidFieldException(field, "Send $field as text.")

fun String.toUuidOrNull(): UUID? = takeIf(UUID_PATTERN::matches)?.let(UUID::fromString)

fun parsePathId(text: String): UUID =
    text.toUuidOrNull() ?: throw InvalidFieldException("id", "The id must be a UUID in lower case.")
