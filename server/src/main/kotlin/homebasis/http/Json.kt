package homebasis.http

import com.fasterxml.jackson.core.JsonFactory
import com.fasterxml.jackson.core.StreamReadConstraints
import com.fasterxml.jackson.databind.DeserializationFeature
import com.fasterxml.jackson.databind.ObjectMapper
import com.fasterxml.jackson.databind.node.ObjectNode
import java.io.IOException
import java.util.UUID

private val UUID_PATTERN = Regex("[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

/** The constraints keep a body's tree in proportion to its bytes. A full batch of real rows is far below both. */
val json: ObjectMapper = ObjectMapper(
    JsonFactory.builder()
        .streamReadConstraints(StreamReadConstraints.builder().maxNestingDepth(32).maxTokenCount(800_000).build())
        .build(),
).enable(DeserializationFeature.FAIL_ON_TRAILING_TOKENS)

fun ByteArray?.toJsonObject(): ObjectNode {
    val tree = try {
        this?.let(json::readTree)
    } catch (malformed: IOException) {
        null
    }
    return tree as? ObjectNode ?: throw invalid("body", "The request's body must be a JSON object.")
}

fun ObjectNode.text(field: String): String = path(field).textValue() ?: throw invalid(field, "Send $field as text.")

fun String.toUuidOrNull(): UUID? = takeIf(UUID_PATTERN::matches)?.let(UUID::fromString)

fun pathId(text: String): UUID = text.toUuidOrNull() ?: throw invalid("id", "The id must be a UUID in lower case.")
